import { defineExercises } from '../defineExercises';

export const DIP_EXERCISES = defineExercises(
  { movement: 'dip', category: 'Strength', unit: 'reps', equipment: ['dips'] },
  [
    {
      id: 'bench-dip',
      name: { en: 'Bench dip', fr: 'Dips sur banc' },
      difficulty: 2,
      equipment: [],
      cues: {
        en: [
          'Use a bench or a step and stay close to it',
          'Stop when your elbows reach 90 degrees',
        ],
        fr: ['Reste près du banc ou de la marche', 'Arrête-toi coudes à 90 degrés'],
      },
    },
    {
      id: 'support-hold',
      name: { en: 'Support hold', fr: 'Maintien en appui' },
      difficulty: 2,
      category: 'Static',
      unit: 'seconds',
      cues: {
        en: ['Lock your elbows', 'Push your shoulders down'],
        fr: ['Verrouille les coudes', 'Abaisse les épaules'],
      },
    },
    {
      id: 'negative-dip',
      name: { en: 'Negative dip', fr: 'Dips négatifs' },
      difficulty: 3,
      cues: {
        en: ['Jump to straight arms', 'Take four seconds to lower'],
        fr: ['Saute en appui bras tendus', 'Descends en quatre secondes'],
      },
    },
    {
      id: 'dip',
      name: { en: 'Dip', fr: 'Dips' },
      difficulty: 4,
      cues: {
        en: [
          'Lean slightly forward',
          'Lower your shoulders to elbow height',
          'Lock out at the top',
        ],
        fr: [
          'Penche-toi un peu en avant',
          'Descends les épaules à hauteur des coudes',
          'Verrouille les bras en haut',
        ],
      },
    },
    {
      id: 'ring-support-hold',
      name: { en: 'Ring support hold', fr: 'Appui aux anneaux' },
      difficulty: 4,
      equipment: ['rings'],
      category: 'Static',
      unit: 'seconds',
      cues: {
        en: ['Keep the rings by your hips', 'Turn your palms slightly forward'],
        fr: ['Garde les anneaux près des hanches', 'Tourne un peu les paumes vers l’avant'],
      },
    },
    {
      id: 'sphinx-push-up',
      name: { en: 'Sphinx push-up', fr: 'Pompes sphinx' },
      difficulty: 4,
      equipment: [],
      cues: {
        en: ['Start in a forearm plank', 'Straighten both elbows together'],
        fr: ['Pars en gainage sur les avant-bras', 'Tends les deux coudes ensemble'],
      },
    },
    {
      id: 'straight-bar-dip',
      name: { en: 'Straight bar dip', fr: 'Dips à la barre' },
      difficulty: 5,
      equipment: ['bars'],
      cues: {
        en: ['Lean over the bar, legs slightly forward', 'Touch it with your lower chest'],
        fr: [
          'Penche-toi sur la barre, jambes un peu devant',
          'Touche-la avec le bas des pectoraux',
        ],
      },
    },
    {
      id: 'ring-dip',
      name: { en: 'Ring dip', fr: 'Dips aux anneaux' },
      difficulty: 6,
      equipment: ['rings'],
      cues: {
        en: ['Keep the rings against your sides', 'Steady them at the top'],
        fr: ['Garde les anneaux contre toi', 'Stabilise-les en haut'],
      },
    },
    {
      id: 'russian-dip',
      name: { en: 'Russian dip', fr: 'Dips russes' },
      difficulty: 7,
      cues: {
        en: ['Sit back onto your forearms', 'Shift forward before you press'],
        fr: ['Bascule en arrière sur les avant-bras', 'Reviens vers l’avant, puis pousse'],
      },
    },
    {
      id: 'korean-dip',
      name: { en: 'Korean dip', fr: 'Dips coréens' },
      difficulty: 8,
      equipment: ['bars'],
      cues: {
        en: ['Hold the bar behind your back', 'Lower only as far as your shoulders allow'],
        fr: [
          'Tiens la barre derrière le dos',
          'Ne descends pas plus que tes épaules le permettent',
        ],
      },
    },
  ],
);
