import { defineExercises } from '../defineExercises';

export const FLAG_EXERCISES = defineExercises(
  { movement: 'flag', category: 'Static', unit: 'seconds', equipment: ['wallbars'] },
  [
    {
      id: 'side-plank',
      name: { en: 'Side plank', fr: 'Gainage latéral' },
      difficulty: 2,
      equipment: [],
      cues: {
        en: ['Set your elbow under your shoulder', 'Keep your hips high'],
        fr: ['Place le coude sous l’épaule', 'Garde le bassin haut'],
      },
    },
    {
      id: 'star-plank',
      name: { en: 'Star plank', fr: 'Gainage en étoile' },
      difficulty: 4,
      equipment: [],
      cues: {
        en: ['Start in a side plank on a straight arm', 'Raise your top arm and leg'],
        fr: ['Pars en gainage latéral, bras tendu', 'Lève le bras et la jambe du dessus'],
      },
    },
    {
      id: 'vertical-flag',
      name: { en: 'Vertical flag', fr: 'Drapeau vertical' },
      difficulty: 6,
      cues: {
        en: ['Push with the bottom arm, pull with the top', 'Kick your hips above your shoulders'],
        fr: [
          'Pousse avec le bras du bas, tire avec celui du haut',
          'Lance le bassin au-dessus des épaules',
        ],
      },
    },
    {
      id: 'tuck-human-flag',
      name: { en: 'Tuck human flag', fr: 'Drapeau tuck' },
      difficulty: 7,
      cues: {
        en: ['Lock the bottom elbow', 'Lower from vertical with your knees tucked'],
        fr: ['Verrouille le coude du bas', 'Descends depuis la verticale, genoux groupés'],
      },
    },
    {
      id: 'straddle-human-flag',
      name: { en: 'Straddle human flag', fr: 'Drapeau straddle' },
      difficulty: 8,
      cues: {
        en: ['Spread your legs wide', 'Keep your hips stacked'],
        fr: ['Écarte bien les jambes', 'Garde les hanches l’une au-dessus de l’autre'],
      },
    },
    {
      id: 'human-flag',
      name: { en: 'Human flag', fr: 'Drapeau' },
      difficulty: 9,
      cues: {
        en: ['Keep both arms straight', 'Hold your body level, chest facing forward'],
        fr: ['Garde les deux bras tendus', 'Tiens à l’horizontale, poitrine de face'],
      },
    },
  ],
);
