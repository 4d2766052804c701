import type { LocalizedText } from './locale';

/** The counts that badges are measured by, grouped by the kind of write that changes them. */
export const BADGE_METRICS = {
  session: ['sessions'],
  checkin: ['checkIns', 'visitedPlaces'],
  review: ['reviews'],
  contribution: ['approvedPlaces', 'approvedPhotos'],
  record: ['recordedSkills', 'goldSkills', 'diamondSkills', 'rankedCategories'],
  follow: ['followers'],
  event: ['joinedEvents', 'organizedEvents'],
} as const;

export type BadgeSubject = keyof typeof BADGE_METRICS;
export type BadgeMetric = (typeof BADGE_METRICS)[BadgeSubject][number];

export interface BadgeDefinition {
  code: string;
  metric: BadgeMetric;
  target: number;
  name: LocalizedText;
  description: LocalizedText;
}

type Wording = [name: string, description: string];

function defineBadge(
  code: string,
  metric: BadgeMetric,
  target: number,
  en: Wording,
  fr: Wording,
): BadgeDefinition {
  return {
    code,
    metric,
    target,
    name: { en: en[0], fr: fr[0] },
    description: { en: en[1], fr: fr[1] },
  };
}

export const BADGES: BadgeDefinition[] = [
  defineBadge(
    'first_workout',
    'sessions',
    1,
    ['First rep', 'Finish a workout.'],
    ['Première rep', 'Terminer une séance.'],
  ),
  defineBadge(
    'workouts_10',
    'sessions',
    10,
    ['In the groove', 'Finish 10 workouts.'],
    ['Dans le rythme', 'Terminer 10 séances.'],
  ),
  defineBadge(
    'workouts_50',
    'sessions',
    50,
    ['Calloused', 'Finish 50 workouts.'],
    ['Mains calleuses', 'Terminer 50 séances.'],
  ),
  defineBadge(
    'workouts_200',
    'sessions',
    200,
    ['Iron habit', 'Finish 200 workouts.'],
    ['Discipline de fer', 'Terminer 200 séances.'],
  ),
  defineBadge(
    'first_checkin',
    'checkIns',
    1,
    ['On the spot', 'Check in at a park.'],
    ['Sur place', 'Faire un check-in dans un parc.'],
  ),
  defineBadge(
    'checkins_25',
    'checkIns',
    25,
    ['Regular', 'Check in 25 times.'],
    ['Fidèle au poste', 'Faire 25 check-ins.'],
  ),
  defineBadge(
    'parks_3',
    'visitedPlaces',
    3,
    ['Scout', 'Check in at 3 different parks.'],
    ['En repérage', 'Faire un check-in dans 3 parcs différents.'],
  ),
  defineBadge(
    'parks_10',
    'visitedPlaces',
    10,
    ['Explorer', 'Check in at 10 different parks.'],
    ['Tournée des spots', 'Faire un check-in dans 10 parcs différents.'],
  ),
  defineBadge(
    'parks_30',
    'visitedPlaces',
    30,
    ['Nomad', 'Check in at 30 different parks.'],
    ['Nomade', 'Faire un check-in dans 30 parcs différents.'],
  ),
  defineBadge(
    'first_record',
    'recordedSkills',
    1,
    ['On the board', 'Get a record validated.'],
    ['Au classement', 'Faire valider un record.'],
  ),
  defineBadge(
    'records_10',
    'recordedSkills',
    10,
    ['Collector', 'Hold a record in 10 skills.'],
    ['Belle collection', 'Détenir un record sur 10 figures.'],
  ),
  defineBadge(
    'first_gold',
    'goldSkills',
    1,
    ['Gold standard', 'Reach Gold in a skill.'],
    ['En or', 'Atteindre le rang Or sur une figure.'],
  ),
  defineBadge(
    'first_diamond',
    'diamondSkills',
    1,
    ['First Diamond', 'Reach Diamond in a skill.'],
    ['Premier Diamant', 'Atteindre le rang Diamant sur une figure.'],
  ),
  defineBadge(
    'diamonds_3',
    'diamondSkills',
    3,
    ['Unbreakable', 'Reach Diamond in 3 skills.'],
    ['Incassable', 'Atteindre le rang Diamant sur 3 figures.'],
  ),
  defineBadge(
    'all_categories',
    'rankedCategories',
    5,
    ['All-rounder', 'Earn a tier in all five categories.'],
    ['Tout-terrain', 'Obtenir un rang dans les cinq catégories.'],
  ),
  defineBadge(
    'first_review',
    'reviews',
    1,
    ['First word', 'Review a place.'],
    ['Premier avis', 'Laisser un avis sur un spot.'],
  ),
  defineBadge(
    'reviews_10',
    'reviews',
    10,
    ['Local guide', 'Review 10 places.'],
    ['Guide du coin', 'Laisser un avis sur 10 spots.'],
  ),
  defineBadge(
    'first_place',
    'approvedPlaces',
    1,
    ['On the map', 'Add a place to the map.'],
    ['Nouveau spot', 'Ajouter un spot à la carte.'],
  ),
  defineBadge(
    'places_5',
    'approvedPlaces',
    5,
    ['Mapmaker', 'Add 5 places to the map.'],
    ['Cartographe', 'Ajouter 5 spots à la carte.'],
  ),
  defineBadge(
    'photos_5',
    'approvedPhotos',
    5,
    ['Good eye', 'Get 5 photos published.'],
    ['Coup d’œil', 'Faire publier 5 photos.'],
  ),
  defineBadge(
    'followers_10',
    'followers',
    10,
    ['Crew', 'Reach 10 followers.'],
    ['La team', 'Atteindre 10 abonnés.'],
  ),
  defineBadge(
    'followers_100',
    'followers',
    100,
    ['Inspiration', 'Reach 100 followers.'],
    ['Inspiration', 'Atteindre 100 abonnés.'],
  ),
  defineBadge(
    'first_event',
    'joinedEvents',
    1,
    ['Count me in', 'Join an event.'],
    ['J’en suis', 'S’inscrire à un événement.'],
  ),
  defineBadge(
    'first_organized_event',
    'organizedEvents',
    1,
    ['Host', 'Organise an event.'],
    ['Aux commandes', 'Organiser un événement.'],
  ),
];

export function findBadge(code: string): BadgeDefinition | undefined {
  return BADGES.find(badge => badge.code === code);
}
