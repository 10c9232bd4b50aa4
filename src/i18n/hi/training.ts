import type { training as english } from '../en/training';

export const training: typeof english = {
  tab: 'सीखें',
  eyebrow: 'पूरे हुए पाठ: {{total}} में से {{done}}',
  title: '{{name}} जी की देखभाल',
  titleForAll: 'घर पर देखभाल',
  groups: { emergency: 'इमरजेंसी में', everyday: 'हर दिन', recovery: 'सेहत की ओर' },
  beReady: 'तैयार रहें',
  firstAidDetail: 'फ़र्स्ट एड, बिना नेटवर्क के भी',

  start: 'शुरू करें, {{count}} मिनट',
  continue: 'जारी रखें, {{count}} मिनट बाकी',
  doneOn: '{{date}} को पूरा हुआ',
  statuses: { not_started: 'शुरू नहीं हुआ', under_way: 'चल रहा है', complete: 'पूरा' },
  doneOf: 'पूरे हुए पाठ: {{total}} में से {{done}}',

  notSaved: 'आपकी प्रगति इस फ़ोन में सेव नहीं हो पाई।',
  unsent: {
    title: 'प्रगति इस फ़ोन में सेव है',
    waiting: 'नेटवर्क आते ही भेज दी जाएगी।',
    refused: 'यह भेजी नहीं जा सकी, इसलिए केयर टीम को अभी नहीं दिखेगी।',
  },

  home: { title: 'आपकी ट्रेनिंग', all: 'सारे पाठ' },
  alertLink: 'सीखें: {{title}}',

  lesson: {
    name: 'पाठ',
    eyebrow: 'पाठ {{number}} · {{minutes}} मिनट',
    missing: { title: 'यह पाठ कोर्स में नहीं है', detail: 'हो सकता है इसकी जगह नया पाठ आ गया हो।' },
    read: 'आपने कितना पढ़ लिया',
    continueReading: 'जहाँ छोड़ा था, वहीं से पढ़ें',
    goals: 'इस पाठ में',
    step: 'चरण {{number}} / {{total}}',
    advice: 'क्या करें, क्या नहीं',
    dos: 'यह करें',
    donts: 'यह न करें',
    whenToCall: 'फ़ोन कब करें',
    callAmbulance: 'तुरंत {{ambulance}} मिलाएँ, अगर',
    callCareTeam: 'केयर टीम को फ़ोन करें, अगर',
    recap: 'याद रखें',
    listen: 'सुनें',
    stopListening: 'सुनना बंद करें',
    markComplete: 'पाठ पूरा कर लिया',
    completed: 'पाठ पूरा हुआ',
    next: 'अगला पाठ',
  },

  video: {
    play: 'वीडियो देखें',
    resume: '{{time}} से आगे देखें',
    failed: 'वीडियो नहीं खुल पाया',
    readInstead: 'उसकी हर बात नीचे लिखी हुई है।',
  },

  check: {
    title: 'ऐसे में क्या करें?',
    question: 'सवाल {{number}} / {{total}}',
    right: 'बिल्कुल सही।',
    wrong: 'यह सही नहीं। दूसरा चुनें।',
    score: '{{total}} में से {{right}} सही',
    allRight: 'तीनों हालात में आपको पता है कि क्या करना है।',
    someWrong: 'गलती यहाँ हो जाए, यही अच्छा है। वजह पढ़ें और फिर से चुनें।',
  },

  sources: {
    title: 'स्रोत',
    count_one: '{{count}} स्रोत, अंग्रेज़ी में',
    count_other: '{{count}} स्रोत, अंग्रेज़ी में',
    note: 'यह पाठ नीचे दिए सार्वजनिक पन्नों पर आधारित है। सावधानी की कुछ आम बातें अलग से जोड़ी गई हैं। मरीज़ के अपने डॉक्टर की सलाह हमेशा सबसे ऊपर है।',
  },

  finished: {
    eyebrow: 'कोर्स पूरा हुआ',
    title: 'बहुत बढ़िया, {{name}}!',
    card: 'आपने कोर्स पूरा कर लिया',
    cardDetail: 'दोहराने के लिए कभी भी लौटें',
    body: 'आपने सभी {{count}} पाठ पूरे कर लिए। अब आपको पता है कि ख़तरे के लक्षण क्या हैं, फ़ोन कब करना है, और मदद आने तक क्या करना है।',
    next: 'इस हफ़्ते के तीन काम',
    tasks: [
      'घर में किसी एक और को CPR सिखाएँ।',
      'दवाओं की लिस्ट और {{ambulance}} नंबर ऐसी जगह लगाएँ जहाँ सबको दिखे।',
      'दिल के डॉक्टर से पूछें कि इमरजेंसी के लिए घर में कौन-सी गोलियाँ रखनी हैं।',
    ],
  },

  staff: {
    title: 'देखभाल की ट्रेनिंग',
    answers: '{{answered}} में से {{right}} जवाब सही',
  },
};
