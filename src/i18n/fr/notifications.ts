import type { notifications as english } from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof english> = {
  open: 'Voir',
  inbox: {
    title: 'Notifications',
    withUnread_one: 'Notifications, {{count, number}} non lue',
    withUnread_other: 'Notifications, {{count, number}} non lues',
    unread: 'Nouveau',
    emptyTitle: 'Rien de neuf',
    emptyMessage:
      'Tu retrouveras ici les verdicts de tes records, tes nouveaux abonnés et les infos de tes événements.',
    emptyAction: 'Trouver des athlètes',
  },
  permission: {
    title: 'Notifications désactivées',
    denied:
      'Ton téléphone bloque les notifications de Traction. Tu les retrouves quand même dans l’app.',
    undetermined: 'Active-les pour suivre tes records et recevoir les rappels de tes événements.',
    allow: 'Activer',
  },
  topics: {
    records: { title: 'Records', subtitle: 'Quand une vidéo est jugée' },
    followers: { title: 'Abonnés', subtitle: 'Quand un athlète te suit' },
    events: { title: 'Événements', subtitle: 'Rappels, modifs, places libres' },
    contributions: { title: 'Contributions', subtitle: 'Tes spots, photos et signalements' },
  },
};
