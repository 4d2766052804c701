import { defineExercises } from '../defineExercises';

export const POSTERIOR_CHAIN_EXERCISES = defineExercises(
  { movement: 'posteriorChain', category: 'Strength', unit: 'reps', equipment: [] },
  [
    {
      id: 'glute-bridge',
      name: { en: 'Glute bridge', fr: 'Pont fessier' },
      difficulty: 1,
      cues: {
        en: ['Push through your heels', 'Squeeze your glutes at the top'],
        fr: ['Pousse dans les talons', 'Serre les fessiers en haut'],
      },
    },
    {
      id: 'calf-raise',
      name: { en: 'Calf raise', fr: 'Extensions mollets' },
      difficulty: 1,
      cues: {
        en: ['Rise as high as you can', 'Lower slowly'],
        fr: ['Monte le plus haut possible', 'Redescends lentement'],
      },
    },
    {
      id: 'arch-hold',
      name: { en: 'Arch hold', fr: 'Superman' },
      difficulty: 2,
      category: 'Static',
      unit: 'seconds',
      cues: {
        en: ['Lift your chest and thighs', 'Keep your eyes on the ground'],
        fr: ['Décolle la poitrine et les cuisses', 'Garde le regard au sol'],
      },
    },
    {
      id: 'single-leg-glute-bridge',
      name: { en: 'Single-leg glute bridge', fr: 'Pont fessier à une jambe' },
      difficulty: 3,
      cues: {
        en: ['Keep your hips level', 'Do not arch your lower back'],
        fr: ['Garde le bassin de niveau', 'Ne creuse pas le bas du dos'],
      },
    },
    {
      id: 'single-leg-deadlift',
      name: { en: 'Single-leg deadlift', fr: 'Soulevé de terre à une jambe' },
      difficulty: 3,
      category: 'Balance',
      cues: {
        en: ['Hinge at the hip with a flat back', 'Reach back with your free heel'],
        fr: ['Bascule à la hanche, dos plat', 'Pousse le talon libre vers l’arrière'],
      },
    },
    {
      id: 'back-bridge',
      name: { en: 'Back bridge', fr: 'Pont' },
      difficulty: 4,
      category: 'Static',
      unit: 'seconds',
      cues: {
        en: ['Straighten your arms', 'Push your chest past your hands'],
        fr: ['Tends les bras', 'Pousse la poitrine au-delà des mains'],
      },
    },
    {
      id: 'nordic-curl',
      name: { en: 'Nordic curl', fr: 'Nordic curl' },
      difficulty: 7,
      equipment: ['wallbars'],
      cues: {
        en: ['Hook your heels under the lowest rung', 'Lower slowly with your hips straight'],
        fr: [
          'Cale les talons sous le premier barreau',
          'Descends lentement sans casser les hanches',
        ],
      },
    },
  ],
);
