import type { FlagTargetType, FlaggedItem, OwnerCard, Place } from '@wagabout/contract';

/** What staff give a reason for: a flagged item, a place to remove, or an owner to suspend. */
export type RulingCase =
  { flagged: FlaggedItem } | { place: Place } | { owner: Pick<OwnerCard, 'id' | 'displayName'> };

export interface Outcome {
  /** What is removed, `user` for a warning, or a suspension. */
  kind: FlagTargetType | 'suspension';
  name: string;
}

export function outcomeOf(subject: RulingCase, suspends = false): Outcome {
  if ('place' in subject) return { kind: 'place', name: subject.place.name };
  if ('owner' in subject) return { kind: 'suspension', name: subject.owner.displayName };
  const { targetType, title } = subject.flagged;
  return { kind: targetType === 'user' && suspends ? 'suspension' : targetType, name: title };
}
