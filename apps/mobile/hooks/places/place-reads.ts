import { placeEndpoints, placeReviewEndpoints, placeSearchEndpoints } from '@wagabout/contract';
import type { Endpoint } from '@wagabout/contract';

/** Every read that a change to a place outdates. */
export const PLACE_READS: Endpoint[] = [
  placeEndpoints.get,
  placeSearchEndpoints.map,
  placeSearchEndpoints.nearest,
  placeReviewEndpoints.counts,
  placeReviewEndpoints.pending,
  placeReviewEndpoints.suggestedEdits,
];
