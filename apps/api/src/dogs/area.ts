import { dogEndpoints } from '@wagabout/contract';
import type { Area } from '../platform/area.ts';
import { route } from '../platform/http/route.ts';
import { addDog, editDog, listOwnDogs, removeDog } from './own-dogs.ts';

export const dogsArea: Area = {
  routes: [
    route(dogEndpoints.mine, ({ context, viewer }) => listOwnDogs(context, viewer)),
    route(dogEndpoints.create, ({ context, viewer, body }) => addDog(context, viewer, body)),
    route(dogEndpoints.update, ({ context, viewer, params, body }) =>
      editDog(context, viewer, params.id, body),
    ),
    route(dogEndpoints.remove, ({ context, viewer, params }) =>
      removeDog(context, viewer, params.id),
    ),
  ],
};
