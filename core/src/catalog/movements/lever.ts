import { defineExercises } from '../defineExercises';

export const LEVER_EXERCISES = defineExercises(
  { movement: 'lever', category: 'Static', unit: 'seconds', equipment: ['bars'] },
  [
    {
      id: 'reverse-plank',
      name: { en: 'Reverse plank', fr: 'Gainage inversé' },
      difficulty: 3,
      equipment: [],
      cues: {
        en: ['Press down through straight arms', 'Lift your hips into one line'],
        fr: ['Pousse dans le sol bras tendus', 'Monte le bassin dans l’alignement'],
      },
    },
    {
      id: 'german-hang',
      name: { en: 'German hang', fr: 'Suspension allemande' },
      difficulty: 4,
      cues: {
        en: ['Enter slowly, with straight arms', 'Stop at a mild stretch'],
        fr: ['Descends lentement, bras tendus', 'Arrête-toi à un étirement léger'],
      },
    },
    {
      id: 'tuck-front-lever',
      name: { en: 'Tuck front lever', fr: 'Tuck front lever' },
      difficulty: 5,
      cues: {
        en: ['Press the bar down with straight arms', 'Hold your hips at shoulder height'],
        fr: ['Appuie sur la barre bras tendus', 'Garde le bassin à hauteur d’épaules'],
      },
    },
    {
      id: 'ring-tuck-front-lever',
      name: { en: 'Ring tuck front lever', fr: 'Tuck front lever aux anneaux' },
      difficulty: 5,
      equipment: ['rings'],
      cues: {
        en: ['Press the rings towards your hips', 'Keep your back level'],
        fr: ['Pousse les anneaux vers les hanches', 'Garde le dos à l’horizontale'],
      },
    },
    {
      id: 'tuck-back-lever',
      name: { en: 'Tuck back lever', fr: 'Tuck back lever' },
      difficulty: 5,
      cues: {
        en: ['Lock your elbows', 'Lower until your back is level'],
        fr: ['Verrouille les coudes', 'Descends jusqu’à avoir le dos à plat'],
      },
    },
    {
      id: 'advanced-tuck-front-lever',
      name: { en: 'Advanced tuck front lever', fr: 'Advanced tuck front lever' },
      difficulty: 6,
      cues: {
        en: ['Flatten your back', 'Open your hips to 90 degrees'],
        fr: ['Aplatis le dos', 'Ouvre les hanches à 90 degrés'],
      },
    },
    {
      id: 'straddle-back-lever',
      name: { en: 'Straddle back lever', fr: 'Straddle back lever' },
      difficulty: 6,
      cues: {
        en: ['Spread your legs wide', 'Squeeze your glutes'],
        fr: ['Écarte bien les jambes', 'Serre les fessiers'],
      },
    },
    {
      id: 'one-leg-front-lever',
      name: { en: 'One-leg front lever', fr: 'Front lever à une jambe' },
      difficulty: 7,
      cues: {
        en: ['Extend one leg in line with your body', 'Change legs on each set'],
        fr: ['Tends une jambe dans l’axe du corps', 'Change de jambe à chaque série'],
      },
    },
    {
      id: 'back-lever',
      name: { en: 'Back lever', fr: 'Back lever' },
      difficulty: 7,
      cues: {
        en: ['Hold a level line, face down', 'Do not arch your back'],
        fr: ['Tiens à l’horizontale, face au sol', 'Ne creuse pas le dos'],
      },
    },
    {
      id: 'straddle-front-lever',
      name: { en: 'Straddle front lever', fr: 'Straddle front lever' },
      difficulty: 8,
      cues: {
        en: ['Open your hips fully', 'Spread your legs to shorten the lever'],
        fr: ['Ouvre complètement les hanches', 'Écarte les jambes pour raccourcir le levier'],
      },
    },
    {
      id: 'front-lever',
      name: { en: 'Front lever', fr: 'Front lever' },
      difficulty: 9,
      cues: {
        en: ['Lock your elbows', 'Hold shoulders, hips and feet level'],
        fr: ['Verrouille les coudes', 'Aligne épaules, bassin et pieds à l’horizontale'],
      },
    },
  ],
);
