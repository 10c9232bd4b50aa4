import type { Preset } from '@dilasa/core/plan';

export const presets = {
  no_added_salt: { text: 'No added salt', note: 'Skip pickle, papad and namkeen too' },
  half_plate_vegetables: {
    text: 'Half a plate of vegetables',
    note: 'Sabzi or salad, at lunch and dinner',
  },
  whole_grains: { text: 'Whole grains, not maida', note: 'Atta, jowar, bajra or ragi' },
  dal: { text: 'A katori of dal or sprouts', note: 'Rajma and chana count too' },
  no_fried_snacks: { text: 'No fried snacks or mithai', note: 'Have fruit or roasted chana' },
  chai_without_sugar: { text: 'Chai without sugar', note: 'Make it with toned milk' },
  measure_oil: { text: "Measure out the week's oil", note: 'No vanaspati, and no reheated oil' },
  short_walk: { text: 'Walk for 10 minutes', note: 'On level ground. Stop if you feel unwell' },
  walk: { text: 'Walk for 20 minutes', note: 'Slow enough to talk' },
  slow_breathing: {
    text: 'Breathe slowly for 5 minutes',
    note: 'Anulom vilom, without holding your breath',
  },
  chair_exercises: { text: 'Chair exercises for 10 minutes', note: 'Ankle circles and knee lifts' },
  gentle_yoga: { text: 'Gentle yoga', note: 'No straining, and no head-down poses' },
  park_walk: { text: 'A walk in the park with family', note: 'Avoid heat, cold and smog' },
} satisfies Record<Preset['name'], { text: string; note: string }>;
