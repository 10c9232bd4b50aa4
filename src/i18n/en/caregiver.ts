export const caregiver = {
  home: 'Home',
  greeting: 'Namaste, {{name}}.',
  headline: {
    sos: '{{name}} needs help now.',
    critical: 'Please check on {{name}} now.',
    toWatch_one: '{{name}} has one reading to watch.',
    toWatch_other: '{{name}} has {{count}} readings to watch.',
    missedPlan: '{{name}} may need help with the plan.',
    in_range: "{{name}}'s readings are in range.",
    unjudged: '{{name}} has no new alerts.',
    silent: 'No reading from {{name}} for {{count}} days.',
    none: '{{name}} has no readings yet.',
    paused: "{{name}}'s programme is paused.",
    discharged: '{{name}} has left the programme.',
  },
  emergency: 'Emergency',
  whatToDo: 'See what to do',
  caredFor: 'You care for',
  outcome: '{{when}}. {{outcome}}',
  notSeen: 'The care team has not seen it yet.',
  unlinked: {
    title: 'Nobody is linked to you',
    detail:
      "Ask the patient's care manager to add you as their caregiver, with your number {{phone}}.",
  },
  views: { open: 'Open', resolved: 'Resolved' },
  resolutions: {
    by_staff: 'The care team dealt with it.',
    reading_deleted: 'The reading was deleted.',
    late_ticks: 'The tasks were done, and ticked later.',
    incident_closed: 'The care manager closed the emergency.',
  },
  noneResolved: {
    title: 'Nothing resolved yet',
    detail: 'An alert moves here once the care team has dealt with it.',
  },
};
