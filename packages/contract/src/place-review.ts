import { z } from 'zod';
import { ownerCardSchema } from './accounts.ts';
import type { Endpoints } from './endpoint.ts';
import { idParamsSchema, idSchema, instantSchema, pageOf, pageQuerySchema } from './fields.ts';
import { placeDetailSchema, placeSchema } from './places.ts';

/** The author is null for an imported place, and once their account is deleted. */
const pendingPlaceSchema = placeSchema.extend({ author: ownerCardSchema.nullable() });
export type PendingPlace = z.infer<typeof pendingPlaceSchema>;

/** The policy and amenities are what the place will have if staff accept. */
const suggestedEditSchema = placeSchema.pick({ policy: true, amenities: true }).extend({
  id: idSchema,
  place: placeSchema,
  author: ownerCardSchema.nullable(),
  createdAt: instantSchema,
});
export type SuggestedEdit = z.infer<typeof suggestedEditSchema>;

export const placeReviewEndpoints = {
  pending: {
    summary: 'Lists pending places, oldest first, with owners’ places ahead of imported ones.',
    method: 'GET',
    path: '/staff/places',
    access: 'staff',
    query: pageQuerySchema,
    response: pageOf(pendingPlaceSchema),
  },
  verify: {
    summary: 'Verifies a pending place. Answers 409 `settled` when a colleague was first.',
    method: 'POST',
    path: '/staff/places/:id/verify',
    access: 'staff',
    params: idParamsSchema,
    response: placeDetailSchema,
  },
  suggestedEdits: {
    summary: 'Lists the suggested edits that wait for staff, oldest first.',
    method: 'GET',
    path: '/staff/suggested-edits',
    access: 'staff',
    query: pageQuerySchema,
    response: pageOf(suggestedEditSchema),
  },
  acceptEdit: {
    summary: 'Applies a suggested edit. Answers 409 `settled` when a colleague was first.',
    method: 'POST',
    path: '/staff/suggested-edits/:id/accept',
    access: 'staff',
    params: idParamsSchema,
    response: placeDetailSchema,
  },
  declineEdit: {
    summary: 'Turns a suggested edit down. Answers 409 `settled` when a colleague was first.',
    method: 'POST',
    path: '/staff/suggested-edits/:id/decline',
    access: 'staff',
    params: idParamsSchema,
  },
} satisfies Endpoints;
