import { offerEndpoints } from '@wagabout/contract';
import type { Area } from '../platform/area.ts';
import { route } from '../platform/http/route.ts';
import { announceOffersJob } from './announcing.ts';
import {
  addOffer,
  editOffer,
  listManagedOffers,
  listRunningOffers,
  removeOffer,
} from './offers.ts';

export const offersArea: Area = {
  routes: [
    route(offerEndpoints.running, ({ context, query }) => listRunningOffers(context, query)),
    route(offerEndpoints.managed, ({ context, viewer, query }) =>
      listManagedOffers(context, viewer, query),
    ),
    route(offerEndpoints.create, ({ context, viewer, body }) => addOffer(context, viewer, body)),
    route(offerEndpoints.update, ({ context, viewer, params, body }) =>
      editOffer(context, viewer, params.id, body),
    ),
    route(offerEndpoints.remove, ({ context, viewer, params }) =>
      removeOffer(context, viewer, params.id),
    ),
  ],
  jobs: [announceOffersJob],
};
