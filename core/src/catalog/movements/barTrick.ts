import { defineExercises } from '../defineExercises';

export const BAR_TRICK_EXERCISES = defineExercises(
  { movement: 'barTrick', category: 'Freestyle', unit: 'reps', equipment: ['bars'] },
  [
    {
      id: 'candlestick-roll',
      name: { en: 'Candlestick roll', fr: 'Roulé en chandelle' },
      difficulty: 2,
      equipment: [],
      cues: {
        en: [
          'Roll back and point your feet at the sky',
          'Roll forward to stand without your hands',
        ],
        fr: ['Roule en arrière, pieds vers le ciel', 'Reviens debout sans les mains'],
      },
    },
    {
      id: 'bar-swing',
      name: { en: 'Bar swing', fr: 'Balancé à la barre' },
      difficulty: 2,
      cues: {
        en: ['Alternate hollow and arch', 'Regrip at the back of the swing'],
        fr: ['Alterne dos creux et dos rond', 'Reprends ta prise à l’arrière du balancé'],
      },
    },
    {
      id: 'skin-the-cat',
      name: { en: 'Skin the cat', fr: 'Skin the cat' },
      difficulty: 4,
      cues: {
        en: ['Pass your legs between your arms', 'Come back the same way, slowly'],
        fr: ['Passe les jambes entre les bras', 'Reviens lentement par le même chemin'],
      },
    },
    {
      id: 'ring-skin-the-cat',
      name: { en: 'Ring skin the cat', fr: 'Skin the cat aux anneaux' },
      difficulty: 4,
      equipment: ['rings'],
      cues: {
        en: ['Keep your arms straight', 'Let the rings turn as you pass through'],
        fr: ['Garde les bras tendus', 'Laisse les anneaux tourner au passage'],
      },
    },
    {
      id: 'pullover',
      name: { en: 'Pullover', fr: 'Pullover' },
      difficulty: 5,
      cues: {
        en: ['Pull as you lift your legs', 'Bring your hips to the bar and roll over'],
        fr: ['Tire en montant les jambes', 'Amène le bassin à la barre et enroule'],
      },
    },
    {
      id: 'back-hip-circle',
      name: { en: 'Back hip circle', fr: 'Tour d’appui arrière' },
      difficulty: 6,
      cues: {
        en: ['Keep your hips on the bar', 'Lead with your shoulders'],
        fr: ['Garde le bassin contre la barre', 'Lance d’abord les épaules'],
      },
    },
    {
      id: 'bar-kip',
      name: { en: 'Bar kip', fr: 'Bascule' },
      difficulty: 6,
      cues: {
        en: ['Bring your feet to the bar at the end of the swing', 'Press down with straight arms'],
        fr: ['Amène les pieds à la barre en fin de balancé', 'Appuie sur la barre bras tendus'],
      },
    },
    {
      id: 'swing-180',
      name: { en: 'Swing 180', fr: 'Swing 180' },
      difficulty: 6,
      cues: {
        en: ['Turn at the top of the swing', 'Learn it over a soft surface'],
        fr: ['Tourne au sommet du balancé', 'Apprends-le au-dessus d’un sol souple'],
      },
    },
    {
      id: 'swing-360',
      name: { en: 'Swing 360', fr: 'Swing 360' },
      difficulty: 8,
      cues: {
        en: [
          'Let go when you feel weightless',
          'Spot the bar early',
          'Learn it with a mat and a spotter',
        ],
        fr: [
          'Lâche au point mort',
          'Cherche vite la barre des yeux',
          'Apprends-le avec un tapis et une parade',
        ],
      },
    },
  ],
);
