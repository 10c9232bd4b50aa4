import type { ecg as english } from '../en/ecg';

export const ecg: typeof english = {
  title: 'ईसीजी स्ट्रिप',
  none: 'अभी कोई ईसीजी स्ट्रिप नहीं',
  noneDetail: 'मरीज़ की ईसीजी मशीन से स्ट्रिप आते ही यहाँ दिखेगी।',
  facts: '{{seconds}} सेकंड · मशीन के मुताबिक़ {{heartRate}} bpm',
  scale:
    'सिंगल लीड, {{speed}} mm/s, {{gain}} mm/mV। जैसी रिकॉर्ड हुई, वैसी ही; कोई नतीजा नहीं निकाला गया।',
  paper: 'ईसीजी पेपर पर ग्राफ़',
  seconds: '{{seconds}} सेकंड',
};
