import { defineExercises } from '../defineExercises';

export const OVERHEAD_PUSH_EXERCISES = defineExercises(
  { movement: 'overheadPush', category: 'Strength', unit: 'reps', equipment: [] },
  [
    {
      id: 'hindu-push-up',
      name: { en: 'Hindu push-up', fr: 'Pompes hindoues' },
      difficulty: 3,
      cues: {
        en: ['Start with your hips high', 'Dive low between your hands, then rise'],
        fr: ['Pars bassin haut', 'Plonge entre les mains, puis redresse-toi'],
      },
    },
    {
      id: 'pike-push-up',
      name: { en: 'Pike push-up', fr: 'Pompes piquées' },
      difficulty: 4,
      cues: {
        en: ['Stack your hips over your shoulders', 'Lower your head in front of your hands'],
        fr: ['Monte le bassin au-dessus des épaules', 'Descends la tête devant les mains'],
      },
    },
    {
      id: 'elevated-pike-push-up',
      name: { en: 'Elevated pike push-up', fr: 'Pompes piquées surélevées' },
      difficulty: 5,
      cues: {
        en: ['Put your feet on a bench or a step', 'Keep your elbows from flaring'],
        fr: ['Pose les pieds sur un banc ou une marche', 'N’écarte pas les coudes'],
      },
    },
    {
      id: 'deep-pike-push-up',
      name: { en: 'Deep pike push-up', fr: 'Pompes piquées profondes' },
      difficulty: 6,
      equipment: ['parallettes'],
      cues: {
        en: ['Lower your head below your hands', 'Keep your hips high'],
        fr: ['Descends la tête sous les mains', 'Garde le bassin haut'],
      },
    },
    {
      id: 'wall-handstand-push-up',
      name: { en: 'Wall handstand push-up', fr: 'Handstand push-up au mur' },
      difficulty: 7,
      cues: {
        en: ['Rest only your feet on the wall', 'Keep your ribs in'],
        fr: ['Seuls les pieds touchent le mur', 'Rentre les côtes'],
      },
    },
    {
      id: 'handstand-push-up',
      name: { en: 'Handstand push-up', fr: 'Handstand push-up' },
      difficulty: 9,
      cues: {
        en: ['Find your balance before you lower', 'Let your shoulders travel forward'],
        fr: ['Trouve l’équilibre avant de descendre', 'Laisse les épaules avancer'],
      },
    },
  ],
);
