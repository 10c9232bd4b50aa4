import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  offRange: '{{vital}} {{value}} · {{standing}}',
  reminder: 'अब तक किसी ने नहीं देखा: {{reading}}',
  dismiss: 'सूचना हटाएँ',
  alarm: {
    open: 'SOS खोलें',
    silence: 'आवाज़ बंद करें',
    more_one: '{{count}} और SOS बाकी है',
    more_other: '{{count}} और SOS बाकी हैं',
  },
  notLive: { title: 'लाइव नहीं है। फिर जुड़ रहे हैं…', detail: 'कोई SOS या अलर्ट छूट सकता है।' },
  soundBlocked: {
    title: 'ब्राउज़र ने SOS अलार्म की आवाज़ रोकी है',
    detail: 'आवाज़ चालू करने के लिए यहाँ दबाएँ।',
  },
};
