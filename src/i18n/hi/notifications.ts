import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  offRange: '{{vital}} {{value}} · {{standing}}',
  reminder: 'अब तक किसी ने नहीं देखा: {{reading}}',
  escalation: {
    missed_plan: 'केयर प्लान लगातार 3 दिन छूटा',
    missed_medicines: 'दवाएँ लगातार 3 दिन छूटीं',
    by_hand: 'केयर मैनेजर ने एक ज़रूरी बात बताई है',
  },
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
