import type { feed as english } from '../en/feed';
import type { Translation } from '../translation';

export const feed: Translation<typeof english> = {
  eyebrow: 'Ta team',
  segments: {
    label: 'Sections du fil',
    friends: 'Amis',
    community: 'Communauté',
    events: 'Événements',
  },
  latest: 'Récent',
  activity: 'Activité',
  ownActivity: 'Mon activité',
  recentActivity: 'Activité récente',
  newActivity: 'Nouvelle activité',
  kinds: {
    record: 'Nouveau record',
    session: 'Séance',
    checkin: 'Check-in',
    badge: 'Nouveau badge',
  },
  record: { openVideo: 'Ouvre la vidéo' },
  session: {
    reps_one: 'Rep',
    reps_other: 'Reps',
    sets_one: 'Série',
    sets_other: 'Séries',
    hold: 'Maintien',
    duration: 'Durée',
  },
  reactions: {
    title: 'Réactions',
    types: { fire: 'En feu', clap: 'Bravo', strong: 'Solide' },
    chip: '{{name}}, {{count, number}}',
    showAthletes: 'Voir qui a réagi',
    emptyTitle: 'Pas encore de réaction',
    emptyMessage: 'Reviens au fil pour envoyer la première.',
  },
  empty: {
    friends: {
      title: 'C’est mieux à plusieurs',
      message: 'Suis des athlètes pour voir leurs séances et leurs records ici.',
    },
    community: {
      title: 'Rien pour l’instant',
      message: 'Termine une séance ou bats un record pour lancer le fil.',
      action: 'Aller m’entraîner',
    },
    athlete: {
      title: 'Pas encore d’activité',
      message: 'Les séances, records et badges apparaîtront ici.',
    },
  },
};
