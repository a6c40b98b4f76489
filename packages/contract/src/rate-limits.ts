const MINUTE = 60;
const HOUR = 60 * MINUTE;

/** Each counts one account's actions, except `signedOut`, which counts one network address. */
export const RATE_LIMITS = {
  signedOut: { count: 600, seconds: MINUTE },
  messages: { count: 300, seconds: MINUTE },
  conversations: { count: 120, seconds: HOUR },
  wags: { count: 600, seconds: HOUR },
  uploads: { count: 240, seconds: HOUR },
  flags: { count: 60, seconds: HOUR },
  /** Anything else that an owner publishes: places, events, reports, tickets. */
  posts: { count: 300, seconds: HOUR },
} as const;

export type RateLimitName = keyof typeof RATE_LIMITS;
