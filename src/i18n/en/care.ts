export const care = {
  tab: 'Care',
  eyebrow: 'With you all the way',
  title: 'Your care',
  team: 'Your care team',
};
