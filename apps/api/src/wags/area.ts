import { wagEndpoints } from '@wagabout/contract';
import type { Area } from '../platform/area.ts';
import { route } from '../platform/http/route.ts';
import { sendWag } from './wags.ts';

export const wagsArea: Area = {
  routes: [
    route(wagEndpoints.send, ({ context, viewer, params, body }) =>
      sendWag(context, viewer, params.id, body.fromDogId),
    ),
  ],
};
