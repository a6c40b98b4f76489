import { z } from 'zod';

export const errorBodySchema = z.object({
  code: z.string(),
  /** A sentence that the phone can show as it is. */
  message: z.string(),
  /** A sentence for each refused field, keyed by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
