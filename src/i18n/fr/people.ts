import type { people as english } from '../en/people';
import type { Translation } from '../translation';

export const people: Translation<typeof english> = {
  athlete: 'Athlète',
  follow: 'Suivre',
  following: 'Suivi',
  followName: 'Suivre {{name}}',
  followingName: 'Suivi\u00a0: {{name}}. Ne plus suivre',
  followsYou: 'Te suit',
  shareProfile: 'Partager le profil',
  shareMessage: 'Suis {{name}} sur Traction',
  counts: {
    followers_one: 'abonné',
    followers_other: 'abonnés',
    following_one: 'abonnement',
    following_other: 'abonnements',
  },
  unavailable: {
    title: 'Ce profil n’est pas disponible',
    message: 'Cherche un autre athlète à suivre.',
  },
  lists: {
    label: 'Abonnés et abonnements',
    followers: 'Abonnés',
    following: 'Abonnements',
    empty: { followers: 'Pas encore d’abonnés', following: 'Pas encore d’abonnements' },
    emptyMessage: 'Suis tes partenaires d’entraînement. Ils seront prévenus et pourront te suivre.',
  },
  search: {
    title: 'Trouver des athlètes',
    field: 'Chercher par nom',
    emptyTitle: 'Personne ne s’appelle «\u00a0{{query}}\u00a0»',
    emptyMessage: 'Vérifie l’orthographe, ou envoie ton profil pour qu’on te trouve.',
    shareOwnProfile: 'Partager mon profil',
  },
  suggestions: {
    title: 'Athlètes à suivre',
    emptyMessage:
      'Personne de nouveau à te proposer. Envoie ton profil à tes partenaires d’entraînement.',
    reasons: {
      follower: 'Te suit',
      friendOfFriend: 'Amis en commun',
      active: 'Activité récente',
      popular: 'Niveau {{level}}',
    },
  },
};
