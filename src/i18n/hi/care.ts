import type { care as english } from '../en/care';

export const care: typeof english = {
  tab: 'देखभाल',
  eyebrow: 'हर कदम पर आपके साथ',
  title: 'आपकी देखभाल',
  team: 'आपकी केयर टीम',
};
