import { paragraph, type FlagTargetType } from '@wagabout/contract';
import { t } from 'i18next';
import { z } from 'zod';

/** Leaves room within the contract's limit for the chosen reason's words. */
export const FLAG_NOTE_LIMIT = 900;

export const FLAG_REASONS = {
  dog: ['fake', 'offensive', 'mistreatment', 'spam', 'other'],
  user: ['harassment', 'offensive', 'spam', 'fake', 'other'],
  event: ['unsafe', 'fake', 'offensive', 'spam', 'other'],
  report: ['fake', 'spam', 'offensive', 'personal', 'other'],
  place: ['closed', 'noDogs', 'position', 'duplicate', 'other'],
} as const satisfies Record<FlagTargetType, string[]>;

export const flagFormSchema = z
  .object({
    reason: z.enum(Object.values(FLAG_REASONS).flat(), {
      error: () => t('safety.flag.chooseReason'),
    }),
    note: paragraph(FLAG_NOTE_LIMIT),
  })
  .refine(({ reason, note }) => reason !== 'other' || note !== '', {
    path: ['note'],
    error: () => t('safety.flag.noteRequired'),
  });
export type FlagForm = z.infer<typeof flagFormSchema>;

/** The flag's reason as staff will read it. */
export function toReasonText({ reason, note }: FlagForm): string {
  return `${t(`safety.flag.reasons.${reason}`)}\n${note}`.trim();
}
