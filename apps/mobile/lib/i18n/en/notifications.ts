export const notifications = {
  topics: {
    wags: 'Wags',
    messages: 'Messages',
    events: 'Events',
    alerts: 'Lost and found alerts',
    offers: 'Offers',
    general: 'Other updates',
  },
  summary: {
    title: 'While you were away',
    body: '{{count, number}} more updates are in your Inbox.',
  },
  off: {
    alerts: 'Notifications are off, so you won’t hear when a dog goes missing nearby.',
    activity: 'Notifications are off, so you may miss a wag or an invitation.',
  },
  activity: {
    empty: 'Nothing here yet',
    emptyDetail: 'Wags, invitations and lost-dog alerts will show up here.',
    unread: 'Unread',
  },
  links: {
    broken: 'This link is incomplete. Ask for it again.',
    failed: 'Couldn’t open this',
  },
} as const;
