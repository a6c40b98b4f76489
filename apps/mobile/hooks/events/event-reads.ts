import { eventEndpoints, eventGuestEndpoints } from '@wagabout/contract';

/** The reads that any change to an event or its guests outdates. */
export const EVENT_READS = [
  eventEndpoints.get,
  eventEndpoints.list,
  eventEndpoints.atPlace,
  eventEndpoints.ofPartner,
  eventEndpoints.organized,
  eventGuestEndpoints.list,
];
