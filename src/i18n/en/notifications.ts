export const notifications = {
  offRange: '{{vital}} {{value}} · {{standing}}',
  reminder: 'Not acknowledged yet: {{reading}}',
  escalation: {
    missed_plan: 'Care plan missed 3 days in a row',
    missed_medicines: 'Medicines missed 3 days in a row',
    by_hand: 'The care manager has raised a concern',
  },
  dismiss: 'Dismiss notification',
  alarm: {
    open: 'Open the SOS',
    silence: 'Silence',
    more_one: '{{count}} more SOS is waiting',
    more_other: '{{count}} more SOS calls are waiting',
  },
  notLive: { title: 'Not live. Reconnecting…', detail: 'You could miss an SOS or an alert.' },
  soundBlocked: {
    title: 'This browser has muted the SOS alarm',
    detail: 'Press here to allow sound.',
  },
};
