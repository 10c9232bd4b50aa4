export const ranges = {
  tab: 'Ranges',
  default: 'Default',
  setBy: 'Set by {{name}}, {{date}}',
  rule: 'A reading outside its range makes an alert. So does gaining more than {{kilograms}} kg within {{days}} days.',
  readOnly: 'Only {{name}} can change these ranges.',
  edit: '{{vital}} range',
  fields: {
    single: { min: 'Lowest', max: 'Highest' },
    systolic: { min: 'Lowest SYS', max: 'Highest SYS' },
    diastolic: { min: 'Lowest DIA', max: 'Highest DIA' },
  },
  noLimit: 'No limit',
  hint: 'It applies from the next reading. No value within it makes an alert, the limits included.',
  stepsHint: 'Steps in a day. Too few make an alert once that day has ended.',
  saved: 'The range is updated',
  reset: {
    action: 'Reset to default',
    title: 'Reset to the default?',
    detail: '{{vital}} will be judged by {{target}} from the next reading.',
  },
  remove: {
    action: 'Remove the target',
    title: 'Remove the target?',
    detail: '{{vital}} will no longer be judged by a range.',
  },
};
