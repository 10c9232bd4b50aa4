import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  title: 'अलर्ट',
  queues: 'बाकी काम',
  waiting: '{{count}} देखना बाकी',
  nothingWaiting: 'कुछ बाकी नहीं',
  none: {
    title: 'कोई खुला अलर्ट नहीं',
    detail: 'सीमा से बाहर की रीडिंग या SOS आते ही यहाँ दिखेगा।',
  },
  sos: 'SOS',
  critical: 'गंभीर',
  seen: 'देख लिया',
  count_one: '{{count}} अलर्ट',
  count_other: '{{count}} अलर्ट',
  kinds: {
    off_range: 'रीडिंग सीमा से बाहर',
    missed_adherence: 'केयर प्लान छूटा',
    sos: 'SOS आया',
  },
  offScale: { high: '{{vital}} मशीन की हद से ऊपर', low: '{{vital}} मशीन की हद से नीचे' },
  summary: {
    high_one: '{{vital}} सीमा से ऊपर',
    high_other: '{{vital}} {{since}} से {{count}} बार सीमा से ऊपर',
    low_one: '{{vital}} सीमा से नीचे',
    low_other: '{{vital}} {{since}} से {{count}} बार सीमा से नीचे',
  },
  latest_one: '{{subject}}, {{when}}।',
  latest_other: 'सबसे नई: {{subject}}, {{when}}।',
  raised: '{{when}} से खुला है।',
  target: 'लक्ष्य {{target}}।',
  seenBy: '{{name}} ने देखा, {{when}}।',
  acknowledge_one: 'देख लिया',
  acknowledge_other: 'सब देख लिए',
  openIncident: 'इमरजेंसी खोलें',
  resolve: 'निपटाएँ',
  resolveTitle_one: 'यह अलर्ट निपटा दें?',
  resolveTitle_other: 'ये {{count}} अलर्ट निपटा दें?',
  resolveDetail:
    'केयर टीम और परिवार को दिखेगा कि इस पर काम हो चुका है। नई रीडिंग सीमा से बाहर हुई तो नया अलर्ट बनेगा।',
};
