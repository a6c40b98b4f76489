import { z } from 'zod';
import type { Endpoints } from './endpoint.ts';
import { idParamsSchema, idSchema, instantSchema } from './fields.ts';
import { pointSchema } from './geo.ts';
import { webPage } from './pages.ts';
import { line, paragraph, required } from './text.ts';

export const PLACE_LIMITS = { name: 100, address: 200, policy: 500 } as const;

export const placeCategorySchema = z.enum(
  ['restaurant', 'bar', 'hotel', 'park', 'cafe', 'store', 'vet', 'other'],
  'Choose a category.',
);
export type PlaceCategory = z.infer<typeof placeCategorySchema>;

export const amenitySchema = z.enum(
  ['water_bowls', 'treats', 'indoor_allowed', 'patio', 'off_leash_area', 'fenced', 'waste_bags'],
  'Choose amenities from the list.',
);
export type Amenity = z.infer<typeof amenitySchema>;

/** The app and a place's shared web page use the same words. */
export const AMENITY_LABELS: Record<Amenity, string> = {
  water_bowls: 'Water bowls',
  treats: 'Treats',
  indoor_allowed: 'Indoor allowed',
  patio: 'Patio',
  off_leash_area: 'Off-leash area',
  fenced: 'Fenced',
  waste_bags: 'Waste bags',
};

/** Each amenity once and in a fixed order, so that two lists can be compared. */
const amenitiesSchema = z
  .array(amenitySchema, 'Choose amenities from the list.')
  .overwrite((chosen) => amenitySchema.options.filter((amenity) => chosen.includes(amenity)));

export const placeFieldsSchema = z.object({
  name: required(line(PLACE_LIMITS.name), 'Enter the place’s name.'),
  category: placeCategorySchema,
  point: pointSchema,
  address: line(PLACE_LIMITS.address).optional(),
  policy: paragraph(PLACE_LIMITS.policy).optional(),
  amenities: amenitiesSchema.optional(),
});
export type PlaceFields = z.infer<typeof placeFieldsSchema>;

export const suggestedEditFieldsSchema = placeFieldsSchema.pick({ policy: true, amenities: true });
export type SuggestedEditFields = z.infer<typeof suggestedEditFieldsSchema>;

export const placeSchema = z.object({
  id: idSchema,
  name: z.string(),
  category: placeCategorySchema,
  point: pointSchema,
  address: z.string(),
  /** Empty until someone states one. */
  policy: z.string(),
  amenities: z.array(amenitySchema),
  status: z.enum(['pending', 'verified', 'removed']).meta({ title: 'PlaceStatus' }),
  /** The credit that an imported place's source is owed. Null when an owner added the place. */
  sourceCredit: z.string().nullable(),
  /** When an owner last tapped Still accurate. */
  confirmedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Place = z.infer<typeof placeSchema>;

export const placeDetailSchema = placeSchema.extend({
  shareUrl: z.string(),
  canEdit: z.boolean(),
  /** False for 30 days after the caller has tapped Still accurate. */
  canConfirm: z.boolean(),
  /** Flags have taken it off the map. Only staff can open it then. */
  hiddenByFlags: z.boolean(),
});
export type PlaceDetail = z.infer<typeof placeDetailSchema>;

export const placeEndpoints = {
  create: {
    summary: 'Adds a place, which is pending until staff verify it.',
    method: 'POST',
    path: '/places',
    access: 'owner',
    rateLimit: 'posts',
    body: placeFieldsSchema,
    response: placeDetailSchema,
    status: 201,
    idempotent: true,
  },
  get: {
    summary: 'Gives a place, and what the caller may do with it.',
    method: 'GET',
    path: '/places/:id',
    access: 'owner',
    params: idParamsSchema,
    response: placeDetailSchema,
  },
  update: {
    summary: 'Changes the fields that are sent. For staff, or the author while it is pending.',
    method: 'PATCH',
    path: '/places/:id',
    access: 'owner',
    params: idParamsSchema,
    body: placeFieldsSchema.partial(),
    response: placeDetailSchema,
  },
  confirm: {
    summary: 'Says that a place is still accurate. An owner may do so once in 30 days.',
    method: 'POST',
    path: '/places/:id/confirm',
    access: 'owner',
    rateLimit: 'posts',
    params: idParamsSchema,
    response: placeDetailSchema,
  },
  suggestEdit: {
    summary: 'Suggests a policy or amenities to staff, in place of the caller’s last suggestion.',
    method: 'POST',
    path: '/places/:id/suggested-edits',
    access: 'owner',
    rateLimit: 'posts',
    params: idParamsSchema,
    body: suggestedEditFieldsSchema,
    response: z.object({ id: idSchema }),
    status: 201,
    idempotent: true,
  },
  sharePage: {
    ...webPage,
    summary: 'The web page that a shared place opens, which leads on to the app.',
    path: '/p/:id',
    params: z.object({ id: z.string() }),
  },
} satisfies Endpoints;
