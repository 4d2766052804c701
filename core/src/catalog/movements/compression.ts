import { defineExercises } from '../defineExercises';

export const COMPRESSION_EXERCISES = defineExercises(
  { movement: 'compression', category: 'Static', unit: 'seconds', equipment: [] },
  [
    {
      id: 'seated-leg-lift',
      name: { en: 'Seated leg lift', fr: 'Relevé de jambes assis' },
      difficulty: 2,
      category: 'Strength',
      unit: 'reps',
      cues: {
        en: ['Put your hands beside your knees', 'Lift straight legs without leaning back'],
        fr: ['Pose les mains près des genoux', 'Lève les jambes tendues sans reculer le buste'],
      },
    },
    {
      id: 'boat-hold',
      name: { en: 'Boat hold', fr: 'Bateau' },
      difficulty: 2,
      cues: {
        en: ['Balance on your sit bones', 'Keep your chest tall'],
        fr: ['Tiens en équilibre sur les fessiers', 'Garde la poitrine haute'],
      },
    },
    {
      id: 'tuck-l-sit',
      name: { en: 'Tuck L-sit', fr: 'Tuck L-sit' },
      difficulty: 3,
      equipment: ['parallettes'],
      cues: {
        en: ['Push your shoulders down', 'Pull your knees to your chest'],
        fr: ['Abaisse les épaules', 'Ramène les genoux à la poitrine'],
      },
    },
    {
      id: 'one-leg-l-sit',
      name: { en: 'One-leg L-sit', fr: 'L-sit à une jambe' },
      difficulty: 4,
      equipment: ['parallettes'],
      cues: {
        en: ['Extend one leg at hip height', 'Change legs on each set'],
        fr: ['Tends une jambe à hauteur de hanche', 'Change de jambe à chaque série'],
      },
    },
    {
      id: 'l-sit',
      name: { en: 'L-sit', fr: 'L-sit' },
      difficulty: 5,
      equipment: ['parallettes'],
      cues: {
        en: ['Lock your elbows and knees', 'Hold your heels at hip height'],
        fr: ['Verrouille coudes et genoux', 'Garde les talons à hauteur de hanches'],
      },
    },
    {
      id: 'parallel-bar-l-sit',
      name: { en: 'Parallel bar L-sit', fr: 'L-sit aux barres parallèles' },
      difficulty: 5,
      equipment: ['dips'],
      cues: {
        en: ['Press tall between the bars', 'Keep your legs level with them'],
        fr: ['Grandis-toi entre les barres', 'Garde les jambes à leur niveau'],
      },
    },
    {
      id: 'hanging-l-sit',
      name: { en: 'Hanging L-sit', fr: 'L-sit suspendu' },
      difficulty: 5,
      equipment: ['bars'],
      cues: {
        en: ['Keep your torso vertical', 'Point your toes'],
        fr: ['Garde le buste vertical', 'Tends les pointes de pied'],
      },
    },
    {
      id: 'floor-l-sit',
      name: { en: 'Floor L-sit', fr: 'L-sit au sol' },
      difficulty: 6,
      cues: {
        en: ['Put your hands beside your thighs', 'Push until your hips and heels lift'],
        fr: ['Pose les mains près des cuisses', 'Pousse jusqu’à décoller bassin et talons'],
      },
    },
    {
      id: 'v-sit',
      name: { en: 'V-sit', fr: 'V-sit' },
      difficulty: 8,
      cues: {
        en: ['Push your hips in front of your hands', 'Pull straight legs towards your face'],
        fr: ['Avance le bassin devant les mains', 'Ramène les jambes tendues vers le visage'],
      },
    },
  ],
);
