export const training = {
  tab: 'Learn',
  eyebrow: 'Learn · {{done}} of {{total}} done',
  title: 'Caring for {{name}}',
  titleForAll: 'Caring at home',
  groups: { emergency: 'In an emergency', everyday: 'Every day', recovery: 'Getting stronger' },
  beReady: 'Be ready',
  firstAidDetail: 'First aid, even with no network',

  start: 'Start, {{count}} min',
  continue: 'Continue, {{count}} min left',
  doneOn: 'Done {{date}}',
  statuses: { not_started: 'Not started', under_way: 'Under way', complete: 'Complete' },
  doneOf: '{{done}} of {{total}} lessons done',

  notSaved: 'This phone could not save your progress.',
  unsent: {
    title: 'Progress saved on this phone',
    waiting: 'It will be sent when there is a connection.',
    refused: 'It could not be sent, so the care team does not see it yet.',
  },

  home: { title: 'Your training', all: 'All lessons' },
  alertLink: 'Learn: {{title}}',

  lesson: {
    name: 'Lesson',
    eyebrow: 'Lesson {{number}} · {{minutes}} min',
    missing: { title: 'This lesson is not in the course', detail: 'It may have been replaced.' },
    read: 'How far you have read',
    continueReading: 'Continue reading',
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
    play: 'Watch the video',
    resume: 'Resume from {{time}}',
    failed: 'The video could not load',
    readInstead: 'Everything in it is also written below.',
  },

  check: {
    title: 'What would you do?',
    question: 'Question {{number}} of {{total}}',
    right: 'That is right.',
    wrong: 'Not this one. Try another.',
    score: '{{right}} of {{total}} right',
    allRight: 'You know what to do in all three.',
    someWrong: 'This is the place to get it wrong. Read why, then choose again.',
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
    answers: '{{right}} of {{answered}} answers right',
  },
};
