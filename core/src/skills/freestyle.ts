import { FILMING_TIPS } from './filmingTips';
import type { Skill } from './skill';

export const FREESTYLE_SKILLS: Skill[] = [
  {
    id: 'pullover',
    name: { en: 'Pullover', fr: 'Pullover' },
    category: 'Freestyle',
    unit: 'reps',
    tierThresholds: [1, 4, 8, 14],
    exerciseId: 'pullover',
    equipment: ['bars'],
    standard: {
      en: 'From a hang, take the hips over the bar and finish in a straight-arm support. The feet never touch the ground.',
      fr: 'Depuis la suspension, passe les hanches par-dessus la barre et finis en appui bras tendus. Les pieds ne touchent jamais le sol.',
    },
    filmingTip: FILMING_TIPS.aboveBar,
  },
  {
    id: 'skin-the-cat',
    name: { en: 'Skin the cat', fr: 'Skin the cat' },
    category: 'Freestyle',
    unit: 'reps',
    tierThresholds: [1, 3, 6, 10],
    exerciseId: 'skin-the-cat',
    equipment: ['bars'],
    standard: {
      en: 'On a bar or rings. Turn through straight arms until the hips are below the shoulders, then come back.',
      fr: 'À la barre ou aux anneaux. Tourne entre tes bras tendus jusqu’à avoir les hanches sous les épaules, puis reviens.',
    },
    filmingTip: FILMING_TIPS.leverSide,
  },
  {
    id: 'clap-push-up',
    name: { en: 'Clap push-ups', fr: 'Pompes claquées' },
    category: 'Freestyle',
    unit: 'reps',
    tierThresholds: [5, 12, 22, 36],
    exerciseId: 'clap-push-up',
    equipment: [],
    standard: {
      en: 'One set with a straight body. The hands meet in the air on each rep and the knees stay off the ground.',
      fr: 'Une seule série, corps gainé. Les mains claquent en l’air à chaque rep et les genoux ne touchent pas le sol.',
    },
    filmingTip: FILMING_TIPS.floorSide,
  },
  {
    id: 'clap-pull-up',
    name: { en: 'Clap pull-ups', fr: 'Tractions claquées' },
    category: 'Freestyle',
    unit: 'reps',
    tierThresholds: [1, 5, 10, 18],
    exerciseId: null,
    equipment: ['bars'],
    standard: {
      en: 'Both hands leave the bar, clap and catch it again. The set ends when a foot touches the ground.',
      fr: 'Les deux mains lâchent la barre, claquent et la rattrapent. La série s’arrête dès qu’un pied touche le sol.',
    },
    filmingTip: FILMING_TIPS.barDiagonal,
  },
  {
    id: 'swing-360',
    name: { en: 'Swing 360', fr: 'Swing 360' },
    category: 'Freestyle',
    unit: 'reps',
    tierThresholds: [1, 2, 4, 8],
    exerciseId: null,
    equipment: ['bars'],
    standard: {
      en: 'Let go on the swing, make a full turn and catch with both hands. Extra swings between turns are allowed, dismounts are not.',
      fr: 'Lâche la barre sur l’élan, fais un tour complet et rattrape à deux mains. Tu peux reprendre de l’élan, mais pas descendre.',
    },
    filmingTip: FILMING_TIPS.aboveBar,
  },
  {
    id: 'muscle-up-360',
    name: { en: 'Muscle-up 360', fr: 'Muscle-up 360' },
    category: 'Freestyle',
    unit: 'reps',
    tierThresholds: [1, 2, 3, 5],
    exerciseId: null,
    equipment: ['bars'],
    standard: {
      en: 'Push off at the top of a muscle-up, make a full turn and catch with both hands, without touching the ground between reps.',
      fr: 'Repousse la barre en haut du muscle-up, fais un tour complet et rattrape à deux mains, sans toucher le sol entre les reps.',
    },
    filmingTip: FILMING_TIPS.aboveBar,
  },
];
