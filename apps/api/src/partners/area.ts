import { partnerEndpoints } from '@wagabout/contract';
import type { Area } from '../platform/area.ts';
import { route } from '../platform/http/route.ts';
import { editPartner, getPartner } from './partners.ts';

export const partnersArea: Area = {
  routes: [
    route(partnerEndpoints.get, ({ context, viewer, params }) =>
      getPartner(context, viewer, params.id),
    ),
    route(partnerEndpoints.update, ({ context, viewer, params, body }) =>
      editPartner(context, viewer, params.id, body),
    ),
  ],
};
