import {
  directionsEndpoints,
  placeEndpoints,
  placeReviewEndpoints,
  placeSearchEndpoints,
} from '@wagabout/contract';
import type { Area } from '../platform/area.ts';
import { route } from '../platform/http/route.ts';
import { getDirections } from './directions.ts';
import { getMap } from './map.ts';
import { listNearest } from './nearest.ts';
import { addPlace, confirmPlace, editPlace, getPlace } from './places.ts';
import { listPendingPlaces, verifyPlace } from './review.ts';
import { getPlacePage } from './share-page.ts';
import { acceptEdit, declineEdit, listSuggestedEdits, suggestEdit } from './suggested-edits.ts';

export const placesArea: Area = {
  routes: [
    route(placeSearchEndpoints.map, ({ context, query }) => getMap(context, query)),
    route(placeSearchEndpoints.nearest, ({ context, viewer, query }) =>
      listNearest(context, viewer, query),
    ),

    route(placeEndpoints.create, ({ context, viewer, body }) => addPlace(context, viewer, body)),
    route(placeEndpoints.get, ({ context, viewer, params }) =>
      getPlace(context, viewer, params.id),
    ),
    route(placeEndpoints.update, ({ context, viewer, params, body }) =>
      editPlace(context, viewer, params.id, body),
    ),
    route(directionsEndpoints.get, async ({ viewer, query }) => getDirections(viewer, query)),
    route(placeEndpoints.confirm, ({ context, viewer, params }) =>
      confirmPlace(context, viewer, params.id),
    ),
    route(placeEndpoints.suggestEdit, ({ context, viewer, params, body }) =>
      suggestEdit(context, viewer, params.id, body),
    ),
    route(placeEndpoints.sharePage, ({ context, params }) => getPlacePage(context, params.id)),

    route(placeReviewEndpoints.pending, ({ context, query }) => listPendingPlaces(context, query)),
    route(placeReviewEndpoints.verify, ({ context, viewer, params }) =>
      verifyPlace(context, viewer, params.id),
    ),
    route(placeReviewEndpoints.suggestedEdits, ({ context, query }) =>
      listSuggestedEdits(context, query),
    ),
    route(placeReviewEndpoints.acceptEdit, ({ context, viewer, params }) =>
      acceptEdit(context, viewer, params.id),
    ),
    route(placeReviewEndpoints.declineEdit, ({ context, viewer, params }) =>
      declineEdit(context, viewer, params.id),
    ),
  ],
};
