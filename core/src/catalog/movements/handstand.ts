import { defineExercises } from '../defineExercises';

export const HANDSTAND_EXERCISES = defineExercises(
  { movement: 'handstand', category: 'Balance', unit: 'seconds', equipment: [] },
  [
    {
      id: 'pike-hold',
      name: { en: 'Pike hold', fr: 'Maintien en V inversé' },
      difficulty: 2,
      cues: {
        en: ['Walk your hips over your shoulders', 'Push tall through straight arms'],
        fr: ['Amène le bassin au-dessus des épaules', 'Grandis-toi bras tendus'],
      },
    },
    {
      id: 'headstand',
      name: { en: 'Headstand', fr: 'Poirier' },
      difficulty: 3,
      cues: {
        en: ['Make a triangle with your head and hands', 'Carry most of your weight on your arms'],
        fr: [
          'Forme un triangle avec la tête et les mains',
          'Porte l’essentiel du poids sur les bras',
        ],
      },
    },
    {
      id: 'wall-handstand',
      name: { en: 'Wall handstand', fr: 'Handstand au mur' },
      difficulty: 4,
      cues: {
        en: ['Face the wall, hands close to it', 'Push your shoulders to your ears'],
        fr: ['Face au mur, mains près de lui', 'Pousse les épaules vers les oreilles'],
      },
    },
    {
      id: 'handstand-shoulder-tap',
      name: { en: 'Handstand shoulder tap', fr: 'Touches d’épaule en handstand' },
      difficulty: 5,
      unit: 'reps',
      cues: {
        en: ['Rest your feet on a wall', 'Shift your weight before you lift a hand'],
        fr: ['Appuie les pieds contre un mur', 'Transfère le poids avant de lever la main'],
      },
    },
    {
      id: 'handstand',
      name: { en: 'Handstand', fr: 'Handstand' },
      difficulty: 6,
      cues: {
        en: ['Stack wrists, shoulders and hips', 'Balance with your fingertips'],
        fr: ['Aligne poignets, épaules et bassin', 'Corrige l’équilibre avec les doigts'],
      },
    },
    {
      id: 'parallette-handstand',
      name: { en: 'Parallette handstand', fr: 'Handstand aux parallettes' },
      difficulty: 6,
      equipment: ['parallettes'],
      cues: {
        en: ['Keep your wrists straight', 'Steer with your grip'],
        fr: ['Garde les poignets droits', 'Corrige avec la prise'],
      },
    },
    {
      id: 'press-to-handstand',
      name: { en: 'Press to handstand', fr: 'Montée en force en handstand' },
      difficulty: 8,
      unit: 'reps',
      cues: {
        en: ['Keep your arms straight', 'Lift your hips before your legs'],
        fr: ['Garde les bras tendus', 'Monte le bassin avant les jambes'],
      },
    },
    {
      id: 'one-arm-handstand',
      name: { en: 'One-arm handstand', fr: 'Handstand à un bras' },
      difficulty: 10,
      cues: {
        en: ['Shift over a tall shoulder', 'Lift the free hand one finger at a time'],
        fr: ['Transfère le poids sur une épaule haute', 'Décolle la main libre doigt par doigt'],
      },
    },
  ],
);
