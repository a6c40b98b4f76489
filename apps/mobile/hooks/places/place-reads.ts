import {
  moderationEndpoints,
  placeEndpoints,
  placeReviewEndpoints,
  placeSearchEndpoints,
} from '@wagabout/contract';
import type { Endpoint } from '@wagabout/contract';

/** Every read that a change to a place outdates. */
export const PLACE_READS: Endpoint[] = [
  placeEndpoints.get,
  placeSearchEndpoints.map,
  placeSearchEndpoints.nearest,
  moderationEndpoints.counts,
  moderationEndpoints.flagged,
  placeReviewEndpoints.pending,
  placeReviewEndpoints.suggestedEdits,
];
