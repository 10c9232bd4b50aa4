export const today = {
  tab: 'Today',
  programmeDay: 'Day {{day}}',
  greeting: {
    morning: 'Good morning, {{name}}.',
    afternoon: 'Good afternoon, {{name}}.',
    evening: 'Good evening, {{name}}.',
    night: 'Hello, {{name}}.',
  },
};
