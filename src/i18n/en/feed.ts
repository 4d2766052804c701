export const feed = {
  eyebrow: 'Your crew',
  segments: {
    label: 'Feed sections',
    friends: 'Friends',
    community: 'Community',
    events: 'Events',
  },
  latest: 'Latest',
  activity: 'Activity',
  ownActivity: 'My activity',
  recentActivity: 'Recent activity',
  newActivity: 'New activity',
  kinds: { record: 'New record', session: 'Workout', checkin: 'Check-in', badge: 'New badge' },
  record: { openVideo: 'Opens the video' },
  session: {
    reps_one: 'Rep',
    reps_other: 'Reps',
    sets_one: 'Set',
    sets_other: 'Sets',
    hold: 'Held',
    duration: 'Duration',
  },
  reactions: {
    title: 'Reactions',
    types: { fire: 'Fire', clap: 'Applause', strong: 'Strong' },
    chip: '{{name}}, {{count, number}}',
    showAthletes: 'See who reacted',
    emptyTitle: 'No reactions yet',
    emptyMessage: 'Go back to the card and be the first.',
  },
  empty: {
    friends: {
      title: 'Better with a crew',
      message: 'Follow athletes to see their workouts and records here.',
    },
    community: {
      title: 'Nothing here yet',
      message: 'Finish a workout or set a record to start the feed.',
      action: 'Go train',
    },
    athlete: { title: 'No activity yet', message: 'Workouts, records and badges will show here.' },
  },
} as const;
