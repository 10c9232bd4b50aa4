// Believable, for showing the screens. None of this is medical advice.
import type { Preset } from '@dilasa/core/plan';
import type { Directions, DoseAmount } from '@dilasa/core/prescriptions';
import type { PatientKey } from './people';

export const PLAN_DAYS = 30;

export interface SampleMedicine extends Directions {
  /** What the cardiologist typed into the drug search. */
  search: string;
  stoppedDaysAgo?: number;
}

export interface SamplePlan {
  goals: string[];
  medicines: SampleMedicine[];
  habits: Preset['name'][];
  /** Days ago on which nothing was ticked. */
  missedAll?: number[];
  /** Days ago on which only the exercise was not. */
  missedExercise?: number[];
}

const daily = (
  search: string,
  strength: string,
  [morning, afternoon, night]: [DoseAmount, DoseAmount, DoseAmount],
  food: Directions['food'] = 'any_time',
): SampleMedicine => ({
  search,
  strength,
  doses: { morning, afternoon, night },
  food,
  note: '',
  endsOn: null,
});

const aspirin = daily('Ecosprin', '75 mg', [1, 0, 0], 'after_food');
const clopidogrel = daily('Clopilet', '75 mg', [1, 0, 0], 'after_food');
const statin = daily('atorvastatin', '40 mg', [0, 0, 1]);
const metoprolol = daily('Met XL', '25 mg', [1, 0, 0]);
const metformin = daily('Glycomet', '500 mg', [0, 1, 0], 'with_food');
const telmisartan = daily('Telma', '40 mg', [1, 0, 0]);
const nitrate: SampleMedicine = {
  ...daily('Sorbitrate', '5 mg', [0, 0, 0]),
  doses: null,
  note: 'Under the tongue, sitting down, for chest pain',
};

const usual: SamplePlan = {
  goals: ['Keep BP under 130/80', 'Walk for 30 minutes without stopping'],
  medicines: [aspirin, statin],
  habits: ['no_added_salt', 'walk'],
};

export const samplePlans: Record<PatientKey, SamplePlan> = {
  ramesh: {
    goals: [...usual.goals, 'Bring HbA1c under 7%'],
    medicines: [
      aspirin,
      metoprolol,
      metformin,
      statin,
      nitrate,
      { ...daily('Pantocid', '40 mg', [1, 0, 0], 'before_food'), stoppedDaysAgo: 9 },
    ],
    habits: ['no_added_salt', 'walk', 'park_walk'],
    missedExercise: [3, 5],
  },
  farida: {
    goals: ['Never miss the blood thinner', 'Keep the resting pulse under 100'],
    medicines: [daily('Eliquis', '5 mg', [1, 0, 1]), metoprolol],
    habits: ['half_plate_vegetables', 'chair_exercises'],
    missedExercise: [2, 8, 9],
  },
  joseph: {
    goals: ['Weigh every morning', 'Climb one flight of stairs without a rest'],
    medicines: [
      daily('Vymada', '50 mg', [1, 0, 1]),
      daily('Concor', '5 mg', [0.5, 0, 0]),
      daily('Dytor', '10 mg', [1, 0, 0]),
    ],
    habits: ['no_added_salt', 'short_walk'],
    missedExercise: [1, 6],
  },
  gurpreet: {
    ...usual,
    medicines: [aspirin, telmisartan, statin],
    missedAll: [1, 2, 3],
    missedExercise: [7],
  },
  anil: { ...usual, medicines: [aspirin, daily('Brilinta', '90 mg', [1, 0, 1]), statin] },
  lakshmi: { ...usual, medicines: [aspirin], habits: ['dal', 'walk', 'gentle_yoga'] },
  gopal: { ...usual, medicines: [aspirin, metformin, statin, nitrate], missedExercise: [4] },
  subir: { ...usual, medicines: [aspirin, clopidogrel, statin], missedAll: [0, 1, 2, 3, 4] },
  kamla: {
    goals: ['बीपी 130/80 से नीचे रखना', 'बिना रुके मंदिर तक पैदल जाना'],
    medicines: [aspirin, clopidogrel, metformin, statin],
    habits: ['chai_without_sugar', 'whole_grains', 'short_walk', 'measure_oil'],
  },
  bhavesh: {
    goals: ['No gutka or cigarettes'],
    medicines: [aspirin, clopidogrel, statin],
    habits: ['no_fried_snacks', 'walk', 'slow_breathing'],
    missedExercise: [9, 10, 11],
  },
  tenzin: { ...usual, medicines: [telmisartan] },
  venkat: { ...usual, medicines: [aspirin, metformin, statin], missedExercise: [1, 2, 3] },
};
