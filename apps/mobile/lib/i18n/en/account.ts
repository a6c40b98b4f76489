export const account = {
  location: {
    approximate: 'Showing your approximate location',
    turnOn: 'Turn on',
  },
} as const;
