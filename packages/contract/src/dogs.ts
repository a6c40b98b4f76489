import { z } from 'zod';
import type { Endpoints } from './endpoint.ts';
import { dateSchema, idParamsSchema, idSchema, instantSchema, pageOf } from './fields.ts';
import { photoKeySchema } from './photos.ts';
import { line, paragraph, required } from './text.ts';

export const DOG_LIMITS = { name: 30, breed: 60, bio: 300, photos: 6, perOwner: 50 } as const;

export const dogSexSchema = z.enum(['female', 'male'], 'Choose female or male.');
export const dogSizeSchema = z.enum(['small', 'medium', 'large', 'giant'], 'Choose a size.');
export const dogEnergySchema = z.enum(['low', 'medium', 'high'], 'Choose an energy level.');

export const dogFieldsSchema = z.object({
  name: required(line(DOG_LIMITS.name), 'Enter your dog’s name.'),
  breed: line(DOG_LIMITS.breed).optional(),
  birthDate: dateSchema.nullish(),
  sex: dogSexSchema,
  size: dogSizeSchema,
  energy: dogEnergySchema,
  bio: paragraph(DOG_LIMITS.bio).optional(),
  photoKeys: z
    .array(photoKeySchema, 'Add at least one photo.')
    .min(1)
    .max(DOG_LIMITS.photos, `Keep to ${DOG_LIMITS.photos} photos.`),
  visible: z.boolean().optional(),
});
export type DogFields = z.infer<typeof dogFieldsSchema>;

export const dogSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  name: z.string(),
  breed: z.string(),
  birthDate: dateSchema.nullable(),
  sex: dogSexSchema,
  size: dogSizeSchema,
  energy: dogEnergySchema,
  bio: z.string(),
  photoKeys: z.array(photoKeySchema),
  visible: z.boolean(),
  createdAt: instantSchema,
});
export type Dog = z.infer<typeof dogSchema>;

export const dogEndpoints = {
  mine: {
    summary: 'Lists the caller’s dogs, hidden ones too, oldest first.',
    method: 'GET',
    path: '/me/dogs',
    access: 'owner',
    response: pageOf(dogSchema),
  },
  create: {
    summary: 'Adds a dog.',
    method: 'POST',
    path: '/dogs',
    access: 'owner',
    body: dogFieldsSchema,
    response: dogSchema,
    status: 201,
    idempotent: true,
  },
  update: {
    summary: 'Changes the fields that are sent.',
    method: 'PATCH',
    path: '/dogs/:id',
    access: 'owner',
    params: idParamsSchema,
    body: dogFieldsSchema.partial(),
    response: dogSchema,
  },
  remove: {
    summary: 'Deletes one of the caller’s dogs, with its wags.',
    method: 'DELETE',
    path: '/dogs/:id',
    access: 'owner',
    params: idParamsSchema,
  },
} satisfies Endpoints;
