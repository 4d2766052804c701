import { defineExercises } from '../defineExercises';

export const PLANCHE_EXERCISES = defineExercises(
  { movement: 'planche', category: 'Static', unit: 'seconds', equipment: [] },
  [
    {
      id: 'crow-pose',
      name: { en: 'Crow pose', fr: 'Corbeau' },
      difficulty: 3,
      category: 'Balance',
      cues: {
        en: ['Rest your knees on your upper arms', 'Lean until your feet float'],
        fr: ['Pose les genoux sur les bras', 'Penche-toi jusqu’à décoller les pieds'],
      },
    },
    {
      id: 'planche-lean',
      name: { en: 'Planche lean', fr: 'Planche lean' },
      difficulty: 3,
      cues: {
        en: ['Lock your elbows and round your upper back', 'Lean your shoulders past your hands'],
        fr: [
          'Verrouille les coudes, arrondis le haut du dos',
          'Avance les épaules devant les mains',
        ],
      },
    },
    {
      id: 'elbow-lever',
      name: { en: 'Elbow lever', fr: 'Elbow lever' },
      difficulty: 4,
      category: 'Balance',
      cues: {
        en: ['Dig your elbows in beside your hips', 'Look ahead and lift your legs'],
        fr: ['Cale les coudes près des hanches', 'Regarde devant et lève les jambes'],
      },
    },
    {
      id: 'tuck-planche',
      name: { en: 'Tuck planche', fr: 'Tuck planche' },
      difficulty: 6,
      cues: {
        en: ['Keep your arms straight', 'Lift your hips to shoulder height'],
        fr: ['Garde les bras tendus', 'Monte le bassin à hauteur d’épaules'],
      },
    },
    {
      id: 'advanced-tuck-planche',
      name: { en: 'Advanced tuck planche', fr: 'Advanced tuck planche' },
      difficulty: 7,
      cues: {
        en: ['Flatten your back', 'Move your knees away from your chest'],
        fr: ['Aplatis le dos', 'Éloigne les genoux de la poitrine'],
      },
    },
    {
      id: 'straddle-planche',
      name: { en: 'Straddle planche', fr: 'Straddle planche' },
      difficulty: 9,
      cues: {
        en: ['Spread your legs wide', 'Keep pushing the ground away'],
        fr: ['Écarte bien les jambes', 'Continue de repousser le sol'],
      },
    },
    {
      id: 'planche',
      name: { en: 'Planche', fr: 'Full planche' },
      difficulty: 10,
      cues: {
        en: ['Lock your elbows', 'Hold shoulders, hips and feet level'],
        fr: ['Verrouille les coudes', 'Aligne épaules, bassin et pieds à l’horizontale'],
      },
    },
  ],
);
