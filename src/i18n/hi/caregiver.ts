import type { caregiver as english } from '../en/caregiver';

export const caregiver: typeof english = {
  home: 'होम',
  greeting: 'नमस्ते, {{name}}।',
  headline: {
    sos: '{{name}} को अभी मदद चाहिए।',
    critical: 'अभी {{name}} का हाल पूछें।',
    toWatch_one: '{{name}} की एक रीडिंग पर ध्यान दें।',
    toWatch_other: '{{name}} की {{count}} रीडिंग पर ध्यान दें।',
    missedPlan: '{{name}} को प्लान में मदद की ज़रूरत हो सकती है।',
    in_range: '{{name}} की रीडिंग ठीक हैं।',
    unjudged: '{{name}} का कोई नया अलर्ट नहीं।',
    silent: '{{count}} दिन से {{name}} की रीडिंग नहीं आई।',
    none: '{{name}} की अभी कोई रीडिंग नहीं।',
    paused: '{{name}} का प्रोग्राम अभी रुका है।',
    discharged: '{{name}} का प्रोग्राम बंद हो चुका है।',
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
  views: { open: 'खुले', resolved: 'निपट गए' },
  resolutions: {
    by_staff: 'केयर टीम ने इसे निपटा दिया।',
    reading_edited: 'रीडिंग सुधार दी गई।',
    late_steps: 'उस दिन के पूरे कदम बाद में दर्ज हुए।',
    reading_deleted: 'रीडिंग हटा दी गई।',
    late_ticks: 'काम हो गए थे, टिक बाद में लगे।',
    incident_closed: 'केयर मैनेजर ने इमरजेंसी बंद कर दी।',
  },
  noneResolved: {
    title: 'अभी कोई अलर्ट नहीं निपटा',
    detail: 'केयर टीम के निपटाने के बाद अलर्ट यहाँ आ जाता है।',
  },
};
