export const notifications = {
  open: 'View',
  inbox: {
    title: 'Inbox',
    withUnread_one: 'Inbox, {{count, number}} unread',
    withUnread_other: 'Inbox, {{count, number}} unread',
    unread: 'New',
    emptyTitle: 'Nothing new',
    emptyMessage: 'Decisions on your records, new followers and changes to your events land here.',
    emptyAction: 'Find athletes',
  },
  permission: {
    title: 'Notifications are off',
    denied: 'Your phone blocks notifications from Traction. You still find them in your inbox.',
    undetermined: 'Turn them on to hear about your records and get event reminders.',
    allow: 'Turn on',
  },
  topics: {
    records: { title: 'Records', subtitle: 'When a video is judged' },
    followers: { title: 'New followers', subtitle: 'When an athlete follows you' },
    events: { title: 'Events', subtitle: 'Reminders, changes, free seats' },
    contributions: { title: 'Contributions', subtitle: 'Your places, photos and reports' },
  },
} as const;
