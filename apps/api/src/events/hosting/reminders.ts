import { isEqual } from 'date-fns/isEqual';
import { subHours } from 'date-fns/subHours';
import type { Context } from '../../platform/context.ts';
import { repeatUntilDone, type Job } from '../../platform/jobs/job.ts';
import { takeDueReminder, type EventRow } from '../event-queries.ts';
import { selectGuestIds } from '../guests/guest-queries.ts';
import { ATTENDING, notifyOfEvent } from '../notices.ts';
import { describeTime, describeVenue } from '../wording.ts';

const REMINDER_LEAD_HOURS = 24;

/** Null with less than a day to go, when the invitation or the news of a move is reminder enough. */
export function reminderTimeFor(start: Date, now: Date): Date | null {
  const remindAt = subHours(start, REMINDER_LEAD_HOURS);
  return remindAt > now ? remindAt : null;
}

/** Guests who are still owed their reminder get it, however soon the new start is. */
export function reminderTimeAfterEdit(event: EventRow, start: Date, now: Date): Date | null {
  if (isEqual(event.startsAt, start)) return event.remindAt;
  return reminderTimeFor(start, now) ?? (event.remindAt ? now : null);
}

/** Resolves to false when no reminder is due. */
async function sendNextReminder(context: Context): Promise<boolean> {
  const { db, clock } = context;
  const event = await takeDueReminder(db, clock.now());
  if (!event) return false;

  if (event.isStanding && event.startsAt > clock.now()) {
    await notifyOfEvent(context, event, await selectGuestIds(db, event.id, ATTENDING), {
      kind: 'event_reminder',
      title: `Coming up: ${event.title}`,
      body: `${describeTime(event)} at ${describeVenue(event)}`,
    });
  }
  return true;
}

export const sendEventRemindersJob: Job = {
  name: 'send-event-reminders',
  schedule: '*/5 * * * *',
  run: (context) => repeatUntilDone(context, sendNextReminder),
};
