import { z } from 'zod';

export const idSchema = z.uuid('This is not a valid id.').toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

const PLAUSIBLE_YEAR = /^(19|20|21)/;

/** Read as UTC, to the millisecond, since PostgreSQL refuses some offsets and long fractions. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: 'Choose a date and time.' })
  .overwrite((instant) => new Date(instant).toJSON() ?? instant)
  .regex(PLAUSIBLE_YEAR, 'Check the year.');

export const dateSchema = z.iso.date('Choose a date.').regex(PLAUSIBLE_YEAR, 'Check the year.');

const HAS_SCHEME = /^[a-z][a-z0-9+.-]*:/i;

/** An https link. People leave out the scheme, so `rescue.org/walk` is taken too. */
export const linkSchema = z
  .string()
  .trim()
  .max(500, 'Use a shorter link.')
  .overwrite((link) => (HAS_SCHEME.test(link) ? link : `https://${link}`))
  .pipe(
    z.url({
      protocol: /^https$/,
      hostname: z.regexes.domain,
      normalize: true,
      error: 'Enter a link that starts with https://.',
    }),
  );

export const pageQuerySchema = z.object({ cursor: z.string().max(500).optional() });
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** A query filter with several values, given as `a,b` or by repeating the key. */
export function queryListOf<Value extends string>(
  value: z.ZodType<Value, string>,
): z.ZodDefault<z.ZodType<Value[], string | string[]>> {
  return z
    .union([z.string(), z.array(z.string())])
    .transform((given) => [...new Set(String(given).split(',').filter(Boolean))])
    .pipe(z.array(value))
    .default([]);
}
