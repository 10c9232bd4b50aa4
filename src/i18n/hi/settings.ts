import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  name: {
    edit: 'अपना नाम बदलें',
    label: 'आपका नाम',
    hint: 'दिलासा में दूसरों को यही नाम दिखता है।',
    saved: 'नाम सेव हो गया',
  },
  language: 'भाषा',
  languageDetail: 'SMS भी इसी भाषा में आएँगे।',
  appearance: 'स्क्रीन का रंग',
  themes: { system: 'ऑटो', light: 'हल्का', dark: 'गहरा' },
  permissions: {
    title: 'अनुमतियाँ',
    notifications: { name: 'नोटिफ़िकेशन', why: 'ताकि दूसरा ऐप चलाते समय भी अलर्ट मिले।' },
    location: { name: 'लोकेशन', why: 'सिर्फ़ SOS के साथ जाती है, ताकि मदद आप तक पहुँच सके।' },
    status: { granted: 'चालू है', denied: 'बंद है', undetermined: 'अभी चालू नहीं' },
    allow: 'चालू करें',
    unsupported: 'इस ब्राउज़र में यह सुविधा नहीं है।',
    blockedInBrowser: 'ब्राउज़र में पते के पास वाले आइकन से इसे चालू करें।',
  },
  banner: {
    invite: 'नोटिफ़िकेशन चालू करें',
    why: 'ताकि कोई अलर्ट न छूटे',
    denied: 'नोटिफ़िकेशन बंद हैं',
    risk: 'कोई अलर्ट छूट सकता है।',
    riskInBrowser: 'कोई अलर्ट छूट सकता है। वेब पते के पास वाले आइकन से इन्हें चालू करें।',
    turnOn: 'चालू करें',
  },
  signOut: {
    action: 'साइन आउट करें',
    title: 'दिलासा से साइन आउट करें?',
    detail: 'नए कोड से दोबारा साइन इन करने तक यहाँ अलर्ट और SOS काम नहीं करेंगे।',
    stay: 'साइन इन रहने दें',
    unsent_one: '{{count}} एंट्री अभी भेजी नहीं गई है',
    unsent_other: '{{count}} एंट्री अभी भेजी नहीं गई हैं',
    unsentDetail: 'जो भेजा नहीं गया, वह आपके यहाँ दोबारा साइन इन करने पर ही केयर टीम को मिलेगा।',
  },
  version: 'वर्ज़न {{version}}',
};
