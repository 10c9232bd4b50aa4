import type { ranges as english } from '../en/ranges';

export const ranges: typeof english = {
  tab: 'सीमाएँ',
  default: 'सामान्य सीमा',
  setBy: '{{name}} ने तय की, {{date}}',
  rule: 'सीमा से बाहर की रीडिंग पर अलर्ट बनता है। {{days}} दिन के अंदर {{kilograms}} kg से ज़्यादा वज़न बढ़ने पर भी।',
  readOnly: 'ये सीमाएँ बदलने का अधिकार सिर्फ़ {{name}} को है।',
  edit: '{{vital}} की सीमा',
  fields: {
    single: { min: 'निचली सीमा', max: 'ऊपरी सीमा' },
    systolic: { min: 'SYS निचली सीमा', max: 'SYS ऊपरी सीमा' },
    diastolic: { min: 'DIA निचली सीमा', max: 'DIA ऊपरी सीमा' },
  },
  noLimit: 'कोई नहीं',
  hint: 'यह अगली रीडिंग से लागू होगी। सीमा के अंदर या ठीक सीमा पर अलर्ट नहीं बनता।',
  stepsHint: 'एक दिन के कदम। कम रहने पर अलर्ट दिन खत्म होने के बाद बनता है।',
  saved: 'सीमा बदल दी गई',
  reset: {
    action: 'सामान्य सीमा लगाएँ',
    title: 'सामान्य सीमा लगा दें?',
    detail: 'अगली रीडिंग से {{vital}} की सीमा {{target}} होगी।',
  },
  remove: {
    action: 'लक्ष्य हटाएँ',
    title: 'लक्ष्य हटा दें?',
    detail: 'इसके बाद {{vital}} की कोई सीमा नहीं रहेगी।',
  },
};
