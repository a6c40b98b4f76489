import { z } from 'zod';
import type { Endpoints } from './endpoint.ts';
import { idParamsSchema, idSchema, linkSchema } from './fields.ts';
import { photoKeySchema } from './photos.ts';
import { line, paragraph, required } from './text.ts';

export const PARTNER_LIMITS = { name: 60, description: 300 } as const;

export const partnerCardSchema = z.object({
  id: idSchema,
  name: z.string(),
  logoKey: photoKeySchema.nullable(),
  /** True of Wagabout itself, and false of a charity. */
  isOperator: z.boolean(),
});
export type PartnerCard = z.infer<typeof partnerCardSchema>;

const partnerSchema = partnerCardSchema
  .extend({
    description: z.string(),
    website: z.string().nullable(),
    canEdit: z.boolean(),
  })
  .meta({ title: 'Partner' });
export type Partner = z.infer<typeof partnerSchema>;

export const partnerFieldsSchema = z.object({
  name: required(line(PARTNER_LIMITS.name), 'Enter the organization’s name.'),
  description: paragraph(PARTNER_LIMITS.description),
  website: linkSchema.nullable(),
  logoKey: photoKeySchema.nullable(),
});
export type PartnerFields = z.infer<typeof partnerFieldsSchema>;

export const partnerEndpoints = {
  get: {
    summary: 'Gives a partner’s page.',
    method: 'GET',
    path: '/partners/:id',
    access: 'owner',
    params: idParamsSchema,
    response: partnerSchema,
  },
  update: {
    summary: 'Changes the fields that are sent. For the partner’s own staff, and Wagabout’s.',
    method: 'PATCH',
    path: '/staff/partners/:id',
    access: 'staff',
    params: idParamsSchema,
    body: partnerFieldsSchema.partial(),
    response: partnerSchema,
  },
} satisfies Endpoints;
