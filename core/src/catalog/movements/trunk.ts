import { defineExercises } from '../defineExercises';

export const TRUNK_EXERCISES = defineExercises(
  { movement: 'trunk', category: 'Strength', unit: 'reps', equipment: [] },
  [
    {
      id: 'dead-bug',
      name: { en: 'Dead bug', fr: 'Dead bug' },
      difficulty: 1,
      cues: {
        en: ['Press your lower back into the ground', 'Extend the opposite arm and leg'],
        fr: ['Plaque le bas du dos au sol', 'Tends le bras et la jambe opposés'],
      },
    },
    {
      id: 'plank',
      name: { en: 'Plank', fr: 'Gainage' },
      difficulty: 1,
      category: 'Static',
      unit: 'seconds',
      cues: {
        en: ['Set your elbows under your shoulders', 'Squeeze your glutes and keep breathing'],
        fr: ['Place les coudes sous les épaules', 'Serre les fessiers et respire'],
      },
    },
    {
      id: 'crunch',
      name: { en: 'Crunch', fr: 'Crunch' },
      difficulty: 1,
      cues: {
        en: ['Curl your ribs towards your hips', 'Do not pull on your neck'],
        fr: ['Enroule les côtes vers le bassin', 'Ne tire pas sur la nuque'],
      },
    },
    {
      id: 'sit-up',
      name: { en: 'Sit-up', fr: 'Relevé de buste' },
      difficulty: 2,
      cues: {
        en: ['Keep your feet down', 'Roll up without jerking'],
        fr: ['Garde les pieds au sol', 'Monte sans à-coup'],
      },
    },
    {
      id: 'lying-leg-raise',
      name: { en: 'Lying leg raise', fr: 'Relevé de jambes au sol' },
      difficulty: 2,
      cues: {
        en: ['Keep your lower back down', 'Stop just above the ground'],
        fr: ['Garde le bas du dos au sol', 'Arrête-toi juste avant de toucher'],
      },
    },
    {
      id: 'hollow-hold',
      name: { en: 'Hollow hold', fr: 'Hollow hold' },
      difficulty: 3,
      category: 'Static',
      unit: 'seconds',
      cues: {
        en: ['Press your lower back into the ground', 'Lift your shoulders and straight legs'],
        fr: ['Plaque le bas du dos au sol', 'Décolle les épaules et les jambes tendues'],
      },
    },
    {
      id: 'hanging-knee-raise',
      name: { en: 'Hanging knee raise', fr: 'Relevé de genoux suspendu' },
      difficulty: 3,
      equipment: ['bars'],
      cues: {
        en: ['Bring your knees above your hips', 'Lower without swinging'],
        fr: ['Monte les genoux au-dessus des hanches', 'Redescends sans te balancer'],
      },
    },
    {
      id: 'support-knee-raise',
      name: { en: 'Support knee raise', fr: 'Relevé de genoux en appui' },
      difficulty: 3,
      equipment: ['dips'],
      cues: {
        en: ['Lock your elbows', 'Curl your hips up at the top'],
        fr: ['Verrouille les coudes', 'Enroule le bassin en haut'],
      },
    },
    {
      id: 'v-up',
      name: { en: 'V-up', fr: 'V-up' },
      difficulty: 4,
      cues: {
        en: ['Lift your arms and legs together', 'Touch your feet above your hips'],
        fr: ['Monte bras et jambes ensemble', 'Touche les pieds au-dessus du bassin'],
      },
    },
    {
      id: 'hanging-leg-raise',
      name: { en: 'Hanging leg raise', fr: 'Relevé de jambes suspendu' },
      difficulty: 5,
      equipment: ['bars'],
      cues: {
        en: ['Keep your knees straight', 'Lift past horizontal'],
        fr: ['Garde les genoux tendus', 'Dépasse l’horizontale'],
      },
    },
    {
      id: 'wall-bar-leg-raise',
      name: { en: 'Wall bar leg raise', fr: 'Relevé de jambes à l’espalier' },
      difficulty: 5,
      equipment: ['wallbars'],
      cues: {
        en: ['Keep your back against the rungs', 'Lower under control'],
        fr: ['Garde le dos contre les barreaux', 'Contrôle la descente'],
      },
    },
    {
      id: 'toes-to-bar',
      name: { en: 'Toes-to-bar', fr: 'Toes-to-bar' },
      difficulty: 6,
      equipment: ['bars'],
      cues: {
        en: ['Press the bar down with straight arms', 'Touch it with both feet'],
        fr: ['Appuie sur la barre bras tendus', 'Touche-la des deux pieds'],
      },
    },
    {
      id: 'windshield-wiper',
      name: { en: 'Windshield wiper', fr: 'Essuie-glace' },
      difficulty: 7,
      equipment: ['bars'],
      cues: {
        en: ['Hold your feet at bar height', 'Sweep them slowly from side to side'],
        fr: ['Garde les pieds à hauteur de barre', 'Balaie lentement d’un côté à l’autre'],
      },
    },
    {
      id: 'dragon-flag',
      name: { en: 'Dragon flag', fr: 'Dragon flag' },
      difficulty: 7,
      equipment: ['wallbars'],
      cues: {
        en: ['Grip a low rung behind your head', 'Lower in one line from your shoulders'],
        fr: [
          'Saisis un barreau bas derrière la tête',
          'Descends d’un bloc, en appui sur les épaules',
        ],
      },
    },
  ],
);
