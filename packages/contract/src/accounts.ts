import { z } from 'zod';
import type { Endpoints } from './endpoint.ts';
import { idSchema, instantSchema } from './fields.ts';
import { pointSchema } from './geo.ts';
import { photoKeySchema } from './photos.ts';
import { line, required } from './text.ts';

export const ACCOUNT_LIMITS = { displayName: 50, homeCity: 100 } as const;
export const RADIUS_KM = { min: 1, max: 50 } as const;

export const radiusKmSchema = z
  .number(`Choose a radius from ${RADIUS_KM.min} to ${RADIUS_KM.max} km.`)
  .min(RADIUS_KM.min)
  .max(RADIUS_KM.max);

export const roleSchema = z.enum(['owner', 'staff', 'partner']);
export type Role = z.infer<typeof roleSchema>;

export const notifyPrefsSchema = z.object({
  wags: z.boolean(),
  messages: z.boolean(),
  events: z.boolean(),
  alerts: z.boolean(),
  offers: z.boolean(),
});
export type NotifyPrefs = z.infer<typeof notifyPrefsSchema>;

/** An owner's own record. Nobody else ever receives it. */
const accountSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    homeCity: z.string().nullable(),
    homePoint: pointSchema.nullable(),
    lastPoint: pointSchema.nullable(),
    lastPointAt: instantSchema.nullable(),
    origin: pointSchema.nullable(),
    timeZone: z.string(),
    radiusKm: z.number(),
    role: roleSchema,
    partnerId: idSchema.nullable(),
    partnerName: z.string().nullable(),
    notifyPrefs: notifyPrefsSchema,
    pushId: z.string().nullable(),
    onboardingStep: z.enum(['profile', 'dog', 'done']),
    suspensionReason: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ title: 'Account' });
export type Account = z.infer<typeof accountSchema>;

export const dogCardSchema = z.object({ id: idSchema, name: z.string(), photoKey: photoKeySchema });

/** How one owner appears to another in a list: their name, and their first visible dog. */
export const ownerCardSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  dog: dogCardSchema.nullable(),
});
export type OwnerCard = z.infer<typeof ownerCardSchema>;

export const profileFieldsSchema = z.object({
  displayName: required(line(ACCOUNT_LIMITS.displayName), 'Enter your name.'),
  homeCity: required(line(ACCOUNT_LIMITS.homeCity), 'Choose your home city.'),
  homePoint: pointSchema,
});
export type ProfileFields = z.infer<typeof profileFieldsSchema>;

const accountChangesSchema = profileFieldsSchema
  .extend({
    radiusKm: radiusKmSchema,
    notifyPrefs: notifyPrefsSchema.partial(),
    pushId: line(200).nullable(),
  })
  .partial();
export type AccountChanges = z.infer<typeof accountChangesSchema>;

const sessionSchema = z.object({ token: z.string(), user: accountSchema });
export type Session = z.infer<typeof sessionSchema>;

export const accountEndpoints = {
  signIn: {
    summary: 'Trades the provider’s ID token for a session. The first one makes the account.',
    method: 'POST',
    path: '/auth/session',
    access: 'public',
    rateLimit: 'signedOut',
    body: z.object({ idToken: z.string().min(1).max(16_000) }),
    response: sessionSchema,
  },
  signOut: {
    summary: 'Ends this session and closes its sockets.',
    method: 'DELETE',
    path: '/auth/session',
    access: 'session',
  },
  get: {
    summary: 'Gives the caller’s account.',
    method: 'GET',
    path: '/me',
    access: 'session',
    response: accountSchema,
  },
  update: {
    summary: 'Changes the fields that are sent.',
    method: 'PATCH',
    path: '/me',
    access: 'owner',
    body: accountChangesSchema,
    response: accountSchema,
  },
  remove: {
    summary: 'Deletes the account for good. Places and sent text stay, without their author.',
    method: 'DELETE',
    path: '/me',
    access: 'session',
  },
  setLocation: {
    summary: 'Records where the phone is.',
    method: 'PUT',
    path: '/me/location',
    access: 'owner',
    body: pointSchema,
    response: accountSchema,
  },
  clearLocation: {
    summary: 'Forgets where the phone was, so that the home point is the origin again.',
    method: 'DELETE',
    path: '/me/location',
    access: 'owner',
    response: accountSchema,
  },
} satisfies Endpoints;
