import type { stories as english } from '../en/stories';
import type { Translation } from '../translation';

export const stories: Translation<typeof english> = {
  title: 'Ta story',
  record: 'Record validé',
  session: 'Séance bouclée',
  recap: 'Mon mois',
  profile: 'Athlète de street workout',
  newBests_one: 'Nouveau record perso',
  newBests_other: '{{count}} nouveaux records perso',
  tier: 'rang',
  category: 'catégorie',
  date: 'date',
  duration: 'd’entraînement',
  judged: 'Jugé sur vidéo',
  units: {
    reps_one: 'rep',
    reps_other: 'reps',
    seconds_one: 'seconde',
    seconds_other: 'secondes',
    sets_one: 'série',
    sets_other: 'séries',
    workouts_one: 'séance',
    workouts_other: 'séances',
    exercises_one: 'exercice',
    exercises_other: 'exercices',
    records_one: 'record',
    records_other: 'records',
    badges_one: 'badge',
    badges_other: 'badges',
  },
};
