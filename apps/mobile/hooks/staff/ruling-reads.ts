import { reportEndpoints, suspensionEndpoints, type Endpoint } from '@wagabout/contract';
import { DOG_PROFILE_READS } from '@/hooks/dogs/dog-reads';
import { EVENT_READS } from '@/hooks/events/event-reads';
import { PLACE_READS } from '@/hooks/places/place-reads';

/** Every read that a removal, suspension or reinstatement outdates. */
export const RULING_READS: Endpoint[] = [
  ...DOG_PROFILE_READS,
  ...EVENT_READS,
  ...PLACE_READS,
  reportEndpoints.nearby,
  suspensionEndpoints.list,
];
