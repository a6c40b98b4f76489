export const account = {
  location: {
    approximate: 'Showing your approximate location',
    use: 'Use my location',
    allow: 'Allow',
    allowed: 'On',
    whileOpen: 'Only while the app is open',
    denied: 'Location is off, so distances start from your home city',
  },
  profile: {
    title: 'Profile',
    privacy: 'Other owners see your name and a rough distance, never where you live.',
    displayName: 'Display name',
    displayNamePlaceholder: 'What other owners call you',
    homeCity: 'Home city',
    citySearch: 'City or ZIP code',
    chooseCity: 'Type your city, then choose it from the list.',
    noCity: 'No US city matches. Check the spelling, or try a ZIP code.',
  },
  onboarding: {
    progress: 'Step {{step}} of {{steps}}',
    menu: 'Your account',
    aboutYou: 'About you',
    next: 'Next: add your dog',
    aboutDog: 'This is who the neighbors meet. You can add more dogs later.',
    finish: 'Meet dogs nearby',
  },
  settings: {
    title: 'Settings',
    radius: 'Search radius',
    notifications: 'Notifications',
    notify: {
      wags: 'Wags',
      messages: 'Messages',
      events: 'Events and invitations',
      alerts: 'Lost and found alerts',
      offers: 'New offers',
    },
    about: 'About Wagabout',
    pages: { terms: 'Terms', privacy: 'Privacy Policy', credits: 'Data credits' },
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Wagabout?',
    message: 'Unsent drafts on this phone will be removed.',
  },
  remove: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your dogs, photos, wags and reports go for good, and events you host are cancelled. Places you added and messages you sent stay, without your name.',
  },
  suspended: {
    title: 'Your account is suspended',
    detail: 'Other owners can’t find you or your dogs. If you think this is a mistake, tell us.',
    reason: 'Why',
    support: 'Contact Support',
  },
} as const;
