import { FILMING_TIPS } from './filmingTips';
import type { Skill } from './skill';

export const BALANCE_SKILLS: Skill[] = [
  {
    id: 'handstand',
    name: { en: 'Handstand', fr: 'Handstand' },
    category: 'Balance',
    unit: 'seconds',
    tierThresholds: [5, 15, 30, 54],
    exerciseId: 'handstand',
    equipment: [],
    standard: {
      en: 'Without a wall, arms straight and feet over the hips. The clock stops when a hand moves.',
      fr: 'Sans mur, bras tendus et pieds au-dessus des hanches. Le chrono s’arrête dès qu’une main bouge.',
    },
    filmingTip: FILMING_TIPS.uprightSide,
  },
  {
    id: 'pistol-squat',
    name: { en: 'Pistol squat', fr: 'Pistol squat' },
    category: 'Balance',
    unit: 'reps',
    tierThresholds: [1, 6, 12, 22],
    exerciseId: 'pistol-squat',
    equipment: [],
    standard: {
      en: 'One leg for the whole set. The hip goes below the knee and you stand up fully. The hands and the free foot touch nothing.',
      fr: 'La même jambe sur toute la série. La hanche passe sous le genou et tu te redresses complètement. Les mains et le pied libre ne touchent rien.',
    },
    filmingTip: FILMING_TIPS.uprightSide,
  },
  {
    id: 'crow-pose',
    name: { en: 'Crow pose', fr: 'Corbeau' },
    category: 'Balance',
    unit: 'seconds',
    tierThresholds: [10, 20, 35, 55],
    exerciseId: 'crow-pose',
    equipment: [],
    standard: {
      en: 'Knees on the arms, with only the hands on the ground. Bent elbows are allowed.',
      fr: 'Genoux sur les bras, seules les mains touchent le sol. Les coudes peuvent être pliés.',
    },
    filmingTip: FILMING_TIPS.floorSide,
  },
  {
    id: 'elbow-lever',
    name: { en: 'Elbow lever', fr: 'Elbow lever' },
    category: 'Balance',
    unit: 'seconds',
    tierThresholds: [5, 15, 30, 50],
    exerciseId: 'elbow-lever',
    equipment: [],
    standard: {
      en: 'Resting on both elbows, with the body straight and level and the legs together.',
      fr: 'En appui sur les deux coudes, corps gainé à l’horizontale et jambes serrées.',
    },
    filmingTip: FILMING_TIPS.floorSide,
  },
  {
    id: 'handstand-press',
    name: { en: 'Press to handstand', fr: 'Montée en force' },
    category: 'Balance',
    unit: 'reps',
    tierThresholds: [1, 3, 5, 9],
    exerciseId: null,
    equipment: [],
    standard: {
      en: 'Rise with straight arms and no jump, and hold each handstand for a second. The legs may be apart.',
      fr: 'Monte bras tendus, sans sauter, et tiens chaque équilibre une seconde. Les jambes peuvent être écartées.',
    },
    filmingTip: FILMING_TIPS.uprightSide,
  },
  {
    id: 'one-arm-handstand',
    name: { en: 'One-arm handstand', fr: 'Handstand à un bras' },
    category: 'Balance',
    unit: 'seconds',
    tierThresholds: [2, 5, 10, 20],
    exerciseId: null,
    equipment: [],
    standard: {
      en: 'Without a wall, on a straight arm. The clock runs while the free hand is fully off the ground.',
      fr: 'Sans mur, bras tendu. Le chrono tourne tant que la main libre ne touche plus du tout le sol.',
    },
    filmingTip: FILMING_TIPS.front,
  },
];
