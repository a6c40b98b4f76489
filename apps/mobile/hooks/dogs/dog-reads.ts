import { nearbyEndpoints, type Endpoint } from '@wagabout/contract';

/** Every read that shows a dog with its distance and wags. */
export const DOG_PROFILE_READS: Endpoint[] = Object.values(nearbyEndpoints);
