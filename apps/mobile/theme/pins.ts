import type { IconName } from './icons';

/** Each category of place, and the other things that have a point. White reads on every color. */
export const pins = {
  park: { icon: 'leaf', color: '#2b8a3e' },
  cafe: { icon: 'cafe', color: '#9a5b28' },
  restaurant: { icon: 'restaurant', color: '#d44d26' },
  bar: { icon: 'beer', color: '#8a3ab9' },
  hotel: { icon: 'bed', color: '#4b44c4' },
  store: { icon: 'bag-handle', color: '#1670b8' },
  vet: { icon: 'medkit', color: '#c2256e' },
  other: { icon: 'paw', color: '#5f6763' },
  event: { icon: 'calendar', color: '#0a7d5a' },
  lost: { icon: 'paw', color: '#c02b26' },
  found: { icon: 'paw', color: '#0a7d5a' },
} as const satisfies Record<string, { icon: IconName; color: string }>;

export type PinKind = keyof typeof pins;

export const clusterColor = '#151a18';
export const positionDotColor = '#1a73e8';
