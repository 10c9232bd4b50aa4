import type { staff as english } from '../en/staff';

export const staff: typeof english = {
  title: 'स्टाफ़',
  eyebrow: 'आपका प्रोग्राम',
  you: '{{name}} (आप)',
  groups: { cardiologist: 'दिल के डॉक्टर', coach: 'कोच', care_manager: 'केयर मैनेजर' },
  needed: 'हर मरीज़ के लिए ज़रूरी',
  nobodyToPick: 'अभी चुनने के लिए कोई नहीं है। यहीं जोड़ लें, आपकी भरी जानकारी बनी रहेगी।',
  add: 'जोड़ें',
  addTitle: 'नया स्टाफ़ जोड़ें',
  addOne: {
    cardiologist: 'दिल के डॉक्टर जोड़ें',
    coach: 'कोच जोड़ें',
    care_manager: 'केयर मैनेजर जोड़ें',
  },
  role: 'भूमिका',
  name: 'पूरा नाम',
  nameHint: 'मरीज़ों को यही नाम दिखेगा। डॉक्टर हों तो "डॉ." भी लिखें।',
  phone: 'मोबाइल नंबर',
  phoneHint: 'साइन इन का कोड इसी नंबर पर आएगा।',
  addConfirm: 'स्टाफ़ में जोड़ें',
  added: '{{name}} के लिए साइन इन चालू हो गया',
  deactivate: {
    action: 'स्टाफ़ से हटाएँ',
    handOver: 'मरीज़ सौंपकर हटाएँ',
    title: '{{name}} को स्टाफ़ से हटाएँ?',
    detail: 'उन्हें तुरंत साइन आउट कर दिया जाएगा और किसी मरीज़ की जानकारी नहीं दिखेगी।',
    successor_one: 'उनके मरीज़ की ज़िम्मेदारी किसे दें?',
    successor_other: 'उनके {{count}} मरीज़ों की ज़िम्मेदारी किसे दें?',
    noSuccessor: 'पहले चुनें कि ज़िम्मेदारी किसे देनी है।',
    done: '{{name}} को स्टाफ़ से हटा दिया गया',
  },
};
