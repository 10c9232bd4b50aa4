import type { ui as english } from '../en/ui';

export const ui: typeof english = {
  notLoaded: 'यह लोड नहीं हो पाया',
  waiting: '{{label}}, {{count}} बाकी',
  showMore: 'और दिखाएँ',
  clear: 'मिटाएँ',
  choose: 'चुनें',
  noOptions: 'चुनने के लिए अभी कुछ नहीं है।',
  previousWeek: 'पिछला हफ़्ता',
  nextWeek: 'अगला हफ़्ता',
  showMonth: '{{month}}: पूरा महीना देखें',
  previousMonth: 'पिछला महीना',
  nextMonth: 'अगला महीना',
  year: 'साल',
  changeYear: '{{year}} · साल बदलें',
  month: 'महीना',
  halfOfDay: 'दोपहर से पहले या बाद',
  beforeNoon: 'दोपहर से पहले',
  afterNoon: 'दोपहर के बाद',
  hour: 'घंटा',
  minute: 'मिनट',
  discard: {
    title: 'भरी हुई जानकारी छोड़ दें?',
    detail: 'यह अभी सेव नहीं हुई है।',
    confirm: 'छोड़ दें',
    stay: 'भरना जारी रखें',
  },
};
