import type { profile as english } from '../en/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof english> = {
  eyebrow: 'Ta progression',
  xpToNextLevel: 'Niveau\u00a0{{level}} dans {{count, number}}\u00a0XP',
  memberSince: 'Depuis {{date}}',
  share: 'Partager mon profil',
  moderation: 'Modération',
  waiting: '{{amount}} en attente',
  favorites: 'Spots favoris',
  submissions: 'Mes contributions',
  badges: {
    title: 'Badges',
    none: 'Pas encore de badge.',
    earnedOn: 'Obtenu le {{date}}',
    progress: 'À débloquer · {{progress}} sur {{target}}',
  },
  celebration: {
    level: 'Niveau supérieur',
    badge: 'Nouveau badge',
    tier: 'Nouveau rang',
  },
};
