import { defineExercises } from '../defineExercises';

export const HANG_EXERCISES = defineExercises(
  { movement: 'hang', category: 'Static', unit: 'seconds', equipment: ['bars'] },
  [
    {
      id: 'dead-hang',
      name: { en: 'Dead hang', fr: 'Suspension' },
      difficulty: 1,
      category: 'Endurance',
      cues: {
        en: ['Wrap your thumbs around the bar', 'Relax your legs and breathe'],
        fr: ['Enroule les pouces autour de la barre', 'Relâche les jambes et respire'],
      },
    },
    {
      id: 'ring-hang',
      name: { en: 'Ring hang', fr: 'Suspension aux anneaux' },
      difficulty: 1,
      equipment: ['rings'],
      category: 'Endurance',
      cues: {
        en: ['Keep your arms straight', 'Hold the rings still'],
        fr: ['Garde les bras tendus', 'Garde les anneaux immobiles'],
      },
    },
    {
      id: 'wall-bar-hang',
      name: { en: 'Wall bar hang', fr: 'Suspension à l’espalier' },
      difficulty: 1,
      equipment: ['wallbars'],
      category: 'Endurance',
      cues: {
        en: ['Hang with your back to the rungs', 'Keep your heels off them'],
        fr: ['Suspends-toi dos aux barreaux', 'Ne pose pas les talons'],
      },
    },
    {
      id: 'flexed-arm-hang',
      name: { en: 'Flexed-arm hang', fr: 'Suspension bras fléchis' },
      difficulty: 3,
      cues: {
        en: ['Hold your chin above the bar', 'Keep your shoulders down'],
        fr: ['Garde le menton au-dessus de la barre', 'Garde les épaules basses'],
      },
    },
    {
      id: 'false-grip-hang',
      name: { en: 'False grip hang', fr: 'Suspension en false grip' },
      difficulty: 4,
      equipment: ['rings'],
      cues: {
        en: ['Rest your wrists on the rings', 'Straighten your arms without losing the grip'],
        fr: ['Pose les poignets sur les anneaux', 'Tends les bras sans perdre la prise'],
      },
    },
    {
      id: 'one-arm-hang',
      name: { en: 'One-arm hang', fr: 'Suspension à un bras' },
      difficulty: 6,
      cues: {
        en: ['Keep the shoulder active', 'Resist the spin'],
        fr: ['Garde l’épaule active', 'Résiste à la rotation'],
      },
    },
  ],
);
