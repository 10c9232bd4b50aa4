export const training = {
  tab: 'Learn',
  eyebrow: 'Learn · {{done}} of {{total}} done',
  title: 'Caring for {{name}}',
  titleForAll: 'Caring at home',
  groups: { emergency: 'In an emergency', everyday: 'Every day', recovery: 'Getting stronger' },
  keepSharp: 'Be ready',
  firstAidDetail: 'Short cards that work with no network',
  empty: { title: 'No lessons yet', detail: 'Your care manager can tell you when they are ready.' },

  minutes: '{{count}} min',
  start: 'Start, {{count}} min',
  continue: 'Continue, {{count}} min left',
  doneOn: 'Done {{date}}',
  statuses: { not_started: 'Not started', under_way: 'Under way', complete: 'Complete' },
  doneOf: '{{done}} of {{total}} lessons done',

  home: { title: 'Your training', all: 'All lessons' },
  alertLink: 'Learn: {{title}}',

  lesson: {
    name: 'Lesson',
    eyebrow: 'Lesson {{number}} · {{minutes}} min',
    missing: { title: 'This lesson is not in the course', detail: 'It may have been replaced.' },
    read: 'How far you have read',
    goals: 'What you will learn',
    step: 'Step {{number}} of {{total}}',
    advice: "Do and don't",
    dos: 'Do',
    donts: "Don't",
    whenToCall: 'When to call',
    callAmbulance: 'Call {{ambulance}} now if',
    callCareTeam: 'Call the care team if',
    recap: 'Remember',
    listen: 'Listen',
    stopListening: 'Stop listening',
    markComplete: 'Mark complete',
    completed: 'Lesson complete',
    next: 'Next lesson',
  },

  video: {
    label: 'Video: {{title}}',
    play: 'Watch the video',
    resume: 'Resume from {{time}}',
    failed: 'The video could not load. Everything in it is also written below.',
  },

  check: {
    title: 'What would you do?',
    question: 'Question {{number}} of {{total}}',
    right: 'That is right',
    wrong: 'Not this one',
    best: 'The best answer',
    score: '{{right}} of {{total}} right',
    allRight: 'You knew what to do each time.',
    someWrong: 'This is the place to get it wrong. Read the best answers once more.',
  },

  sources: {
    title: 'Sources',
    count_one: '{{count}} source',
    count_other: '{{count}} sources',
    note: "This lesson draws on the public pages below, and adds some general safety advice that is not from them. The patient's own doctor's instructions always come first.",
  },

  finished: {
    eyebrow: 'Course complete',
    title: 'Well done, {{name}}.',
    card: 'You finished the course',
    cardDetail: 'Come back any time for a refresher',
    body: 'You finished all {{count}} lessons. You know the warning signs, when to call, and what to do until help comes.',
    next: 'Three things for this week',
    tasks: [
      'Show one more person at home how to do CPR.',
      'Put the medicine list and the number {{ambulance}} where everyone can see them.',
      'Ask the cardiologist which emergency tablets to keep at home.',
    ],
  },

  staff: {
    title: 'Caregiver training',
    noCaregiver: 'No caregiver is linked.',
    lastActive: 'Last active {{ago}}',
    showLessons: 'Show lessons',
    hideLessons: 'Hide lessons',
    answers: '{{right}} of {{answered}} answers right',
  },
};
