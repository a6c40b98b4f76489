export const chat = {
  inbox: 'Inbox',
} as const;
