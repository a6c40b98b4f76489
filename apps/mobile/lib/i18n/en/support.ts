export const support = {
  title: 'Support',
  message: 'Message',
  sent: 'Thanks. Our reply will show here.',
  yours: 'Your messages',
  empty: 'What you send, and our replies, will show here.',
  replyFrom: 'Reply from support',
  category: { feedback: 'Feedback', suggestion: 'Suggestion', issue: 'Issue' },
  placeholder: {
    feedback: 'How is Wagabout working for you?',
    suggestion: 'What would make Wagabout better?',
    issue: 'What went wrong, and where?',
  },
  status: { open: 'Open', answered: 'Answered', closed: 'Closed' },
  staff: {
    title: 'Support tickets',
    empty: {
      open: 'No tickets are waiting.',
      answered: 'No answered tickets.',
      closed: 'No closed tickets.',
    },
    fromSuspended: '{{name}} is suspended. Only Wagabout staff can reinstate them.',
    reply: 'Reply',
    replyLabel: 'Your reply',
    replyPlaceholder: 'A ticket takes one reply. {{name}} will be notified.',
    replied: 'Reply sent',
    close: {
      action: 'Close ticket',
      title: 'Close without a reply?',
      message: 'A closed ticket can’t be answered.',
      confirm: 'Close it',
    },
  },
} as const;
