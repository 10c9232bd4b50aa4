import type { labTests as english } from '../en/lab-tests';

export const labTests: typeof english = {
  lipids: { name: 'लिपिड प्रोफ़ाइल', detail: 'कोलेस्ट्रॉल और ट्राइग्लिसराइड' },
  hba1c: { name: 'HbA1c', detail: 'तीन महीने की औसत शुगर' },
  fasting_sugar: { name: 'खाली पेट शुगर', detail: 'नाश्ते से पहले की शुगर' },
  kidney: { name: 'किडनी की जाँच', detail: 'क्रिएटिनिन और यूरिया (KFT)' },
  electrolytes: { name: 'इलेक्ट्रोलाइट', detail: 'सोडियम और पोटैशियम' },
  liver: { name: 'लिवर की जाँच', detail: 'लिवर एंज़ाइम और बिलीरुबिन (LFT)' },
  blood_count: { name: 'खून की जाँच (CBC)', detail: 'हीमोग्लोबिन और प्लेटलेट' },
  thyroid: { name: 'थायरॉइड की जाँच', detail: 'T3, T4 और TSH' },
  inr: { name: 'PT/INR', detail: 'खून जमने का समय, warfarin या Acitrom लेने पर' },
  bnp: { name: 'NT-proBNP', detail: 'दिल पर कितना ज़ोर है' },
};
