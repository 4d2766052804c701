import type { LocalizedText } from '../locale';

export interface LadderStep {
  exerciseId: string;
  /** `value` is in the exercise's unit. */
  target: { sets: number; value: number };
}

/** Exercises from easy to hard. A ladder is named after its goal. */
export interface Ladder {
  id: string;
  name: LocalizedText;
  steps: LadderStep[];
}

const TARGET_SET_COUNT = 3;

function defineStep(exerciseId: string, value: number): LadderStep {
  return { exerciseId, target: { sets: TARGET_SET_COUNT, value } };
}

export const LADDERS: Ladder[] = [
  {
    id: 'pull-up',
    name: { en: 'One-arm pull-up', fr: 'Traction à un bras' },
    steps: [
      defineStep('dead-hang', 30),
      defineStep('scapular-pull-up', 10),
      defineStep('negative-pull-up', 5),
      defineStep('pull-up', 8),
      defineStep('chest-to-bar-pull-up', 8),
      defineStep('archer-pull-up', 6),
      defineStep('negative-one-arm-pull-up', 3),
      defineStep('one-arm-pull-up', 1),
    ],
  },
  {
    id: 'muscle-up',
    name: { en: 'Muscle-up', fr: 'Muscle-up' },
    steps: [
      defineStep('pull-up', 10),
      defineStep('straight-bar-dip', 10),
      defineStep('negative-muscle-up', 4),
      defineStep('high-pull-up', 5),
      defineStep('muscle-up', 5),
      defineStep('slow-muscle-up', 2),
    ],
  },
  {
    id: 'front-lever',
    name: { en: 'Front lever', fr: 'Front lever' },
    steps: [
      defineStep('incline-row', 12),
      defineStep('row', 12),
      defineStep('tuck-front-lever', 20),
      defineStep('advanced-tuck-front-lever', 15),
      defineStep('one-leg-front-lever', 12),
      defineStep('straddle-front-lever', 10),
      defineStep('front-lever', 10),
    ],
  },
  {
    id: 'back-lever',
    name: { en: 'Back lever', fr: 'Back lever' },
    steps: [
      defineStep('german-hang', 20),
      defineStep('skin-the-cat', 5),
      defineStep('tuck-back-lever', 20),
      defineStep('straddle-back-lever', 12),
      defineStep('back-lever', 10),
    ],
  },
  {
    id: 'push-up',
    name: { en: 'One-arm push-up', fr: 'Pompes à un bras' },
    steps: [
      defineStep('knee-push-up', 12),
      defineStep('push-up', 15),
      defineStep('diamond-push-up', 12),
      defineStep('archer-push-up', 8),
      defineStep('one-arm-push-up', 5),
    ],
  },
  {
    id: 'planche',
    name: { en: 'Planche', fr: 'Planche' },
    steps: [
      defineStep('incline-push-up', 15),
      defineStep('push-up', 15),
      defineStep('planche-lean', 30),
      defineStep('pseudo-planche-push-up', 8),
      defineStep('tuck-planche', 15),
      defineStep('advanced-tuck-planche', 12),
      defineStep('straddle-planche', 8),
      defineStep('planche', 5),
    ],
  },
  {
    id: 'dip',
    name: { en: 'Ring dip', fr: 'Dips aux anneaux' },
    steps: [
      defineStep('bench-dip', 15),
      defineStep('support-hold', 30),
      defineStep('negative-dip', 6),
      defineStep('dip', 12),
      defineStep('ring-support-hold', 30),
      defineStep('ring-dip', 8),
    ],
  },
  {
    id: 'handstand',
    name: { en: 'Handstand', fr: 'Handstand' },
    steps: [
      defineStep('pike-hold', 30),
      defineStep('crow-pose', 20),
      defineStep('wall-handstand', 45),
      defineStep('handstand', 30),
      defineStep('press-to-handstand', 3),
      defineStep('one-arm-handstand', 5),
    ],
  },
  {
    id: 'handstand-push-up',
    name: { en: 'Handstand push-up', fr: 'Handstand push-up' },
    steps: [
      defineStep('hindu-push-up', 10),
      defineStep('pike-push-up', 10),
      defineStep('elevated-pike-push-up', 8),
      defineStep('wall-handstand-push-up', 6),
      defineStep('handstand-push-up', 3),
    ],
  },
  {
    id: 'l-sit',
    name: { en: 'V-sit', fr: 'V-sit' },
    steps: [
      defineStep('seated-leg-lift', 12),
      defineStep('tuck-l-sit', 20),
      defineStep('one-leg-l-sit', 15),
      defineStep('l-sit', 20),
      defineStep('floor-l-sit', 20),
      defineStep('v-sit', 8),
    ],
  },
  {
    id: 'pistol-squat',
    name: { en: 'Pistol squat', fr: 'Pistol squat' },
    steps: [
      defineStep('squat', 20),
      defineStep('lunge', 16),
      defineStep('bulgarian-split-squat', 12),
      defineStep('box-pistol-squat', 8),
      defineStep('pistol-squat', 5),
    ],
  },
  {
    id: 'dragon-flag',
    name: { en: 'Dragon flag', fr: 'Dragon flag' },
    steps: [
      defineStep('plank', 45),
      defineStep('hollow-hold', 30),
      defineStep('hanging-knee-raise', 12),
      defineStep('hanging-leg-raise', 10),
      defineStep('toes-to-bar', 8),
      defineStep('dragon-flag', 5),
    ],
  },
  {
    id: 'human-flag',
    name: { en: 'Human flag', fr: 'Drapeau' },
    steps: [
      defineStep('side-plank', 40),
      defineStep('star-plank', 20),
      defineStep('vertical-flag', 12),
      defineStep('tuck-human-flag', 10),
      defineStep('straddle-human-flag', 8),
      defineStep('human-flag', 5),
    ],
  },
];

export function listLaddersWithExercise(exerciseId: string): Ladder[] {
  return LADDERS.filter(ladder => ladder.steps.some(step => step.exerciseId === exerciseId));
}
