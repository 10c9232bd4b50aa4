import type { today as english } from '../en/today';

const namaste = 'नमस्ते, {{name}} जी।';

export const today: typeof english = {
  tab: 'आज',
  programmeDay: 'दिन {{day}}',
  greeting: { morning: namaste, afternoon: namaste, evening: namaste, night: namaste },
};
