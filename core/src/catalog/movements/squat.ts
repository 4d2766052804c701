import { defineExercises } from '../defineExercises';

export const SQUAT_EXERCISES = defineExercises(
  { movement: 'squat', category: 'Strength', unit: 'reps', equipment: [] },
  [
    {
      id: 'squat',
      name: { en: 'Squat', fr: 'Squat' },
      difficulty: 1,
      cues: {
        en: ['Keep your heels down', 'Sink your hips below your knees'],
        fr: ['Garde les talons au sol', 'Descends les hanches sous les genoux'],
      },
    },
    {
      id: 'wall-sit',
      name: { en: 'Wall sit', fr: 'Chaise' },
      difficulty: 2,
      category: 'Static',
      unit: 'seconds',
      cues: {
        en: ['Hold your thighs level', 'Keep your hands off your legs'],
        fr: ['Garde les cuisses à l’horizontale', 'Ne pose pas les mains sur les jambes'],
      },
    },
    {
      id: 'lunge',
      name: { en: 'Lunge', fr: 'Fentes' },
      difficulty: 2,
      cues: {
        en: ['Take a long step', 'Brush the ground with your back knee'],
        fr: ['Fais un grand pas', 'Frôle le sol avec le genou arrière'],
      },
    },
    {
      id: 'step-up',
      name: { en: 'Step-up', fr: 'Montées sur banc' },
      difficulty: 2,
      cues: {
        en: ['Put your whole foot on the step', 'Do not push off the back leg'],
        fr: ['Pose tout le pied sur la marche', 'Ne pousse pas avec la jambe arrière'],
      },
    },
    {
      id: 'bulgarian-split-squat',
      name: { en: 'Bulgarian split squat', fr: 'Squat bulgare' },
      difficulty: 3,
      cues: {
        en: ['Rest your back foot on a bench or a step', 'Keep your weight on the front leg'],
        fr: ['Pose le pied arrière sur un banc ou une marche', 'Garde le poids sur la jambe avant'],
      },
    },
    {
      id: 'cossack-squat',
      name: { en: 'Cossack squat', fr: 'Squat cosaque' },
      difficulty: 4,
      cues: {
        en: ['Sit over one heel', 'Keep the other leg straight, toes up'],
        fr: ['Descends sur un talon', 'Garde l’autre jambe tendue, orteils levés'],
      },
    },
    {
      id: 'box-pistol-squat',
      name: { en: 'Box pistol squat', fr: 'Pistol squat sur banc' },
      difficulty: 4,
      category: 'Balance',
      cues: {
        en: ['Sit back slowly on one leg', 'Stand up without rocking'],
        fr: ['Assieds-toi lentement sur une jambe', 'Relève-toi sans élan'],
      },
    },
    {
      id: 'shrimp-squat',
      name: { en: 'Shrimp squat', fr: 'Shrimp squat' },
      difficulty: 6,
      category: 'Balance',
      cues: {
        en: ['Hold one foot behind you', 'Touch that knee down softly'],
        fr: ['Tiens un pied derrière toi', 'Pose ce genou en douceur'],
      },
    },
    {
      id: 'pistol-squat',
      name: { en: 'Pistol squat', fr: 'Pistol squat' },
      difficulty: 6,
      category: 'Balance',
      cues: {
        en: ['Reach forward with your arms and free leg', 'Keep your heel down to the bottom'],
        fr: ['Tends les bras et la jambe libre devant', 'Garde le talon au sol jusqu’en bas'],
      },
    },
    {
      id: 'dragon-squat',
      name: { en: 'Dragon squat', fr: 'Dragon squat' },
      difficulty: 8,
      category: 'Balance',
      cues: {
        en: ['Thread the free leg behind the standing one', 'Keep it off the ground'],
        fr: ['Passe la jambe libre derrière la jambe d’appui', 'Ne la pose pas au sol'],
      },
    },
  ],
);
