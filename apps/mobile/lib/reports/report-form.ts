import { publicPointOf, reportFieldsSchema, type Point } from '@wagabout/contract';
import type { z } from 'zod';
import { phoneClockSchema, toPhoneClock } from '@/lib/phone-clock';

export const reportFormSchema = reportFieldsSchema.extend({ lastSeenAt: phoneClockSchema });
export type ReportForm = z.input<typeof reportFormSchema>;

export function blankReportForm(here: Point): ReportForm {
  return {
    type: 'lost',
    dogId: null,
    photoKey: '',
    description: '',
    // Everyone sees this point, and where the phone is now is often the reporter's home.
    lastSeenPoint: publicPointOf(here),
    lastSeenAt: toPhoneClock(new Date()),
    contactText: '',
  };
}
