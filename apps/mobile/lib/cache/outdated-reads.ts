import {
  chatEndpoints,
  dogEndpoints,
  eventEndpoints,
  eventGuestEndpoints,
  moderationEndpoints,
  nearbyEndpoints,
  offerEndpoints,
  placeEndpoints,
  placeReviewEndpoints,
  placeSearchEndpoints,
  reportEndpoints,
  suspensionEndpoints,
  ticketEndpoints,
  type Endpoint,
} from '@wagabout/contract';

// For each kind of record, the reads that a change to it outdates, in any area. A screen reloads
// when it opens, so these matter to the tabs and to the screens under the one that writes.

export const QUEUE_READS: Endpoint[] = [
  moderationEndpoints.counts,
  moderationEndpoints.flagged,
  placeReviewEndpoints.pending,
  placeReviewEndpoints.suggestedEdits,
];

export const EVENT_READS: Endpoint[] = [
  eventEndpoints.get,
  eventEndpoints.list,
  eventEndpoints.atPlace,
  eventEndpoints.ofPartner,
  eventEndpoints.organized,
  eventGuestEndpoints.list,
  moderationEndpoints.flagged,
];

export const WAG_READS: Endpoint[] = [
  nearbyEndpoints.list,
  nearbyEndpoints.matches,
  nearbyEndpoints.profile,
];

export const DOG_READS: Endpoint[] = [dogEndpoints.mine, ...WAG_READS, ...EVENT_READS];

export const INBOX_READS: Endpoint[] = [chatEndpoints.list, chatEndpoints.unread];

export const PLACE_READS: Endpoint[] = [
  placeEndpoints.get,
  placeSearchEndpoints.map,
  placeSearchEndpoints.nearest,
  ...QUEUE_READS,
];

export const REPORT_READS: Endpoint[] = [
  reportEndpoints.nearby,
  reportEndpoints.mine,
  reportEndpoints.get,
];

export const OFFER_READS: Endpoint[] = [offerEndpoints.managed, offerEndpoints.running];

export const TICKET_READS: Endpoint[] = [
  ticketEndpoints.all,
  ticketEndpoints.mine,
  moderationEndpoints.counts,
];

/** A ruling is a removal, a suspension or a reinstatement. */
export const RULING_READS: Endpoint[] = [
  ...DOG_READS,
  ...INBOX_READS,
  ...PLACE_READS,
  ...REPORT_READS,
  chatEndpoints.get,
  suspensionEndpoints.list,
];
