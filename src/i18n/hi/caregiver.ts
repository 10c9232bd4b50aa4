import type { caregiver as english } from '../en/caregiver';

export const caregiver: typeof english = {
  home: 'होम',
  greeting: 'नमस्ते, {{name}}।',
  headline: {
    sos: '{{name}} जी को अभी मदद चाहिए।',
    critical: 'अभी {{name}} जी का हाल पूछें।',
    toWatch_one: '{{name}} जी की एक रीडिंग पर ध्यान दें।',
    toWatch_other: '{{name}} जी की {{count}} रीडिंग पर ध्यान दें।',
    missedPlan: '{{name}} जी को प्लान में मदद की ज़रूरत हो सकती है।',
    in_range: '{{name}} जी की रीडिंग ठीक हैं।',
    unjudged: '{{name}} जी का कोई नया अलर्ट नहीं।',
    silent: '{{count}} दिन से {{name}} जी की रीडिंग नहीं आई।',
    none: '{{name}} जी की अभी कोई रीडिंग नहीं।',
    paused: '{{name}} जी का प्रोग्राम अभी रुका है।',
    discharged: '{{name}} जी का प्रोग्राम बंद हो चुका है।',
  },
  emergency: 'इमरजेंसी',
  whatToDo: 'देखें कि क्या करना है',
  caredFor: 'आपकी देखभाल में',
  outcome: '{{when}}। {{outcome}}',
  notSeen: 'केयर टीम ने अभी नहीं देखा।',
  unlinked: {
    title: 'आपसे अभी कोई मरीज़ नहीं जुड़ा',
    detail: 'मरीज़ के केयर मैनेजर से कहें कि देखभाल के लिए आपका यह नंबर जोड़ दें:\n{{phone}}',
  },
  views: { open: 'अभी के', resolved: 'सुलझ चुके' },
  resolvedStatus: 'सुलझ गया',
  resolutions: {
    by_staff: 'केयर टीम ने इसे सँभाल लिया।',
    reading_edited: 'रीडिंग सुधार दी गई।',
    late_steps: 'उस दिन के पूरे कदम बाद में दर्ज हुए।',
    reading_deleted: 'रीडिंग हटा दी गई।',
    late_ticks: 'काम हो गए थे, टिक बाद में लगे।',
    incident_closed: 'केयर मैनेजर ने इमरजेंसी बंद कर दी।',
  },
  noneResolved: {
    title: 'अभी कोई अलर्ट नहीं सुलझा',
    detail: 'केयर टीम के सँभाल लेने के बाद अलर्ट यहाँ आ जाता है।',
  },
};
