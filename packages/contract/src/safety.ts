import { z } from 'zod';

export const flagTargetTypeSchema = z.enum(['dog', 'place', 'event', 'report', 'user']);
export type FlagTargetType = z.infer<typeof flagTargetTypeSchema>;
