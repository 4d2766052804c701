import { defineExercises } from '../defineExercises';

export const MUSCLE_UP_EXERCISES = defineExercises(
  { movement: 'muscleUp', category: 'Strength', unit: 'reps', equipment: ['bars'] },
  [
    {
      id: 'jumping-muscle-up',
      name: { en: 'Jumping muscle-up', fr: 'Muscle-up sauté' },
      difficulty: 4,
      cues: {
        en: ['Use a head-high bar', 'Throw your chest over it early'],
        fr: ['Prends une barre à hauteur de tête', 'Bascule tôt la poitrine par-dessus'],
      },
    },
    {
      id: 'negative-muscle-up',
      name: { en: 'Negative muscle-up', fr: 'Muscle-up négatif' },
      difficulty: 5,
      cues: {
        en: ['Start in support above the bar', 'Slow down through the transition'],
        fr: ['Pars en appui au-dessus de la barre', 'Ralentis dans la transition'],
      },
    },
    {
      id: 'high-pull-up',
      name: { en: 'High pull-up', fr: 'Traction explosive' },
      difficulty: 6,
      cues: {
        en: ['Pull as fast as you can', 'Aim the bar at your lower ribs'],
        fr: ['Tire le plus vite possible', 'Vise le bas des côtes'],
      },
    },
    {
      id: 'muscle-up',
      name: { en: 'Muscle-up', fr: 'Muscle-up' },
      difficulty: 7,
      cues: {
        en: [
          'Pull around the bar, not under it',
          'Bring both elbows over together',
          'Lock out at the top',
        ],
        fr: [
          'Tire autour de la barre, pas dessous',
          'Passe les deux coudes en même temps',
          'Verrouille les bras en haut',
        ],
      },
    },
    {
      id: 'ring-muscle-up',
      name: { en: 'Ring muscle-up', fr: 'Muscle-up aux anneaux' },
      difficulty: 7,
      equipment: ['rings'],
      cues: {
        en: ['Keep a false grip', 'Brush your chest with the rings as you turn over'],
        fr: ['Garde le false grip', 'Frôle la poitrine avec les anneaux en basculant'],
      },
    },
    {
      id: 'slow-muscle-up',
      name: { en: 'Slow muscle-up', fr: 'Muscle-up lent' },
      difficulty: 9,
      cues: {
        en: ['Rest your wrists on top of the bar', 'Keep one speed from hang to support'],
        fr: ['Pose les poignets sur la barre', 'Garde la même vitesse du bas jusqu’à l’appui'],
      },
    },
  ],
);
