import type { drugs as english } from '../en/drugs';

export const drugs: typeof english = {
  search: 'दवा या ब्रांड का नाम',
  hint: 'नाम वैसे लिखें जैसे पत्ते पर है, जैसे Ecosprin या aspirin।',
  asTyped: '“{{name}}” ही रखें',
  notListed: 'जो दवा सूची में नहीं है, उसके लिए',
  noMatch: 'सूची में यह नाम नहीं मिला। अंग्रेज़ी अक्षरों में स्पेलिंग जाँच लें।',
  credit:
    'नाम RxNorm (US National Library of Medicine के सौजन्य से) और DrugCentral (CC BY 4.0) से हैं। ब्रांड किसी फ़ार्मासिस्ट ने नहीं जाँचे हैं, इसलिए सॉल्ट ज़रूर मिला लें।',
};
