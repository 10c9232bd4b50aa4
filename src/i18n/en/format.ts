export const format = {
  // date-fns patterns
  time: { morning: 'h:mm aaa', afternoon: 'h:mm aaa', evening: 'h:mm aaa', night: 'h:mm aaa' },
  date: 'd MMM',
  fullDate: 'd MMM yyyy',
  weekdayDate: 'EEE d MMM',

  yesterday: 'Yesterday',
  today: 'Today',
  tomorrow: 'Tomorrow',
  now: 'now',
  justNow: 'just now',
  ago: '{{duration}} ago',
  minutes: '{{count}} min',
  hours_one: '{{count}} h',
  hours_other: '{{count}} h',
  days: '{{count}} d',
  list: '{{others}} and {{last}}',
};
