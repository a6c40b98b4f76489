import { SKIPPED_TIME_MESSAGE, toInstant, toWallClock, type WallClock } from '@wagabout/contract';
import { z } from 'zod';

function phoneTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** What the phone's own calendar and clock show at that instant. */
export function toPhoneClock(instant: Date | string): WallClock {
  return toWallClock(instant, phoneTimeZone());
}

/** A form's field that holds such a reading, and saves it as an instant. */
export const phoneClockSchema = z
  .custom<WallClock>()
  .transform((clock) => toInstant(clock, phoneTimeZone())?.toISOString())
  .pipe(z.string(SKIPPED_TIME_MESSAGE));
