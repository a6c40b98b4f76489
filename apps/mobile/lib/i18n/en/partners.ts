export const partners = {
  charity: 'Charity partner',
  operator: 'The Wagabout team',
  visitWebsite: 'Visit website',
  upcoming: 'Upcoming events',
  noEvents: 'No events coming up',
  noEventsDetail: 'New ones show here and in Discover.',
  edit: 'Edit organization',
  fields: {
    logo: 'Logo',
    name: 'Name',
    website: 'Website',
    websitePlaceholder: 'example.org',
    description: 'Description',
    descriptionPlaceholder: 'What does your organization do?',
  },
  organizer: {
    title: 'Official events',
    create: 'Publish an event',
    when: { upcoming: 'Upcoming', past: 'Past' },
    empty: { upcoming: 'No official events coming up', past: 'No past events yet' },
  },
} as const;
