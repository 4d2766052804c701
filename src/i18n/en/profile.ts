export const profile = {
  eyebrow: 'Your progress',
  xpToNextLevel: '{{count, number}}\u00a0XP to level {{level}}',
  memberSince: 'Since {{date}}',
  share: 'Share my profile',
  moderation: 'Moderation',
  waiting: '{{amount}} waiting',
  favorites: 'Favourite places',
  submissions: 'My contributions',
  badges: {
    title: 'Badges',
    none: 'No badges yet.',
    earnedOn: 'Earned on {{date}}',
    progress: 'Locked · {{progress}} of {{target}}',
  },
  celebration: {
    level: 'Level up',
    badge: 'New badge',
    tier: 'New tier',
  },
} as const;
