export const more = {
  myDogs: 'My dogs',
  news: 'News',
  offers: 'Offers',
  settings: 'Settings',
  blockedOwners: 'Blocked owners',
  support: 'Support',
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Wagabout?',
    message: 'Unsent drafts on this phone will be removed.',
  },
} as const;
