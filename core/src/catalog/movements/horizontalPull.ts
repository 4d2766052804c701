import { defineExercises } from '../defineExercises';

export const HORIZONTAL_PULL_EXERCISES = defineExercises(
  { movement: 'horizontalPull', category: 'Strength', unit: 'reps', equipment: ['bars'] },
  [
    {
      id: 'reverse-snow-angel',
      name: { en: 'Reverse snow angel', fr: 'Ange inversé' },
      difficulty: 1,
      equipment: [],
      cues: {
        en: [
          'Lie face down with your hands off the ground',
          'Sweep straight arms from hips to overhead',
        ],
        fr: ['Sur le ventre, mains décollées du sol', 'Balaie bras tendus, des hanches à la tête'],
      },
    },
    {
      id: 'floor-elbow-row',
      name: { en: 'Floor elbow row', fr: 'Rowing sur les coudes' },
      difficulty: 3,
      equipment: [],
      cues: {
        en: [
          'Lie on your back, elbows beside your ribs',
          'Press them down to lift your upper back',
        ],
        fr: ['Sur le dos, coudes près des côtes', 'Enfonce-les pour décoller le haut du dos'],
      },
    },
    {
      id: 'incline-row',
      name: { en: 'Incline row', fr: 'Rowing incliné' },
      difficulty: 1,
      cues: {
        en: ['Use a chest-high bar', 'Keep a straight line from head to heels'],
        fr: ['Prends une barre à hauteur de poitrine', 'Garde tête, bassin et talons alignés'],
      },
    },
    {
      id: 'wall-bar-row',
      name: { en: 'Wall bar row', fr: 'Rowing à l’espalier' },
      difficulty: 2,
      equipment: ['wallbars'],
      cues: {
        en: ['Put your feet on a low rung and lean back', 'Pull your chest to your hands'],
        fr: ['Pieds sur un barreau bas, penche-toi en arrière', 'Amène la poitrine aux mains'],
      },
    },
    {
      id: 'row',
      name: { en: 'Inverted row', fr: 'Traction australienne' },
      difficulty: 3,
      cues: {
        en: ['Hang under a waist-high bar', 'Pull your chest to it with your hips up'],
        fr: [
          'Place-toi sous une barre à hauteur de taille',
          'Amène la poitrine à la barre, bassin haut',
        ],
      },
    },
    {
      id: 'ring-row',
      name: { en: 'Ring row', fr: 'Rowing aux anneaux' },
      difficulty: 3,
      equipment: ['rings'],
      cues: {
        en: ['Squeeze your shoulder blades first', 'Finish with the rings at your ribs'],
        fr: ['Serre d’abord les omoplates', 'Finis avec les anneaux aux côtes'],
      },
    },
    {
      id: 'parallel-bar-row',
      name: { en: 'Parallel bar row', fr: 'Rowing aux barres parallèles' },
      difficulty: 3,
      equipment: ['dips'],
      cues: {
        en: ['Hang between the bars, palms facing', 'Keep your elbows close'],
        fr: ['Suspends-toi entre les barres, paumes face à face', 'Garde les coudes près du corps'],
      },
    },
    {
      id: 'feet-elevated-row',
      name: { en: 'Feet-elevated row', fr: 'Australienne pieds surélevés' },
      difficulty: 4,
      cues: {
        en: ['Raise your feet to shoulder height', 'Pause at the top'],
        fr: ['Monte les pieds à hauteur d’épaules', 'Marque un temps en haut'],
      },
    },
    {
      id: 'ring-face-pull',
      name: { en: 'Ring face pull', fr: 'Face pull aux anneaux' },
      difficulty: 3,
      equipment: ['rings'],
      cues: {
        en: ['Pull with your elbows high', 'Finish with your hands beside your ears'],
        fr: ['Tire coudes hauts', 'Finis les mains près des oreilles'],
      },
    },
    {
      id: 'archer-row',
      name: { en: 'Archer row', fr: 'Traction australienne archer' },
      difficulty: 5,
      cues: {
        en: ['Pull to one side with the other arm straight', 'Keep your hips square'],
        fr: ['Tire d’un côté, l’autre bras tendu', 'Garde le bassin de face'],
      },
    },
    {
      id: 'tuck-front-lever-row',
      name: { en: 'Tuck front lever row', fr: 'Traction en tuck front lever' },
      difficulty: 7,
      cues: {
        en: ['Keep your hips level with your shoulders', 'Pull the bar towards your waist'],
        fr: ['Garde le bassin à hauteur d’épaules', 'Tire la barre vers la taille'],
      },
    },
    {
      id: 'front-lever-row',
      name: { en: 'Front lever row', fr: 'Traction en front lever' },
      difficulty: 10,
      cues: {
        en: ['Hold a flat line throughout', 'Straighten your arms between reps'],
        fr: ['Garde le corps à plat tout du long', 'Tends les bras entre les reps'],
      },
    },
  ],
);
