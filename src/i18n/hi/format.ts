import type { format as english } from '../en/format';

export const format: typeof english = {
  // date-fns patterns
  time: { morning: 'सुबह h:mm', afternoon: 'दोपहर h:mm', evening: 'शाम h:mm', night: 'रात h:mm' },
  date: 'd MMMM',
  fullDate: 'd MMMM yyyy',
  weekdayDate: 'EEEE, d MMMM',

  yesterday: 'कल',
  today: 'आज',
  tomorrow: 'कल',
  now: 'अभी',
  justNow: 'अभी-अभी',
  ago: '{{duration}} पहले',
  minutes: '{{count}} मिनट',
  hours_one: '{{count}} घंटा',
  hours_other: '{{count}} घंटे',
  days: '{{count}} दिन',
  list: '{{others}} और {{last}}',
};
