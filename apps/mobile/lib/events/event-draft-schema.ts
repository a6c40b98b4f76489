import {
  eventFieldsSchema,
  findEventProblems,
  SKIPPED_TIME_MESSAGE,
  toInstant,
  toWallClock,
} from '@wagabout/contract';
import type { Event, EventFields } from '@wagabout/contract';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';
import type { EventDraft } from './event-draft';

const EDGES = ['start', 'end'] as const;

/** Checks a draft by the contract's rules, and gives what the server takes. */
export function eventDraftSchema(
  homeTimeZone: string,
  saved?: Event,
): z.ZodType<EventFields, EventDraft> {
  function instantOf(draft: EventDraft, edge: (typeof EDGES)[number]): string | undefined {
    const timeZone = draft.venue?.timeZone ?? homeTimeZone;
    // An hour comes twice in fall, so a time that was left alone is not worked out again.
    if (saved && isEqual(toWallClock(saved[edge], timeZone), draft[edge])) return saved[edge];
    return toInstant(draft[edge], timeZone)?.toISOString();
  }

  return z.custom<EventDraft>().transform((draft, context) => {
    const fields = {
      ...draft,
      ...draft.venue,
      start: instantOf(draft, 'start') ?? '',
      end: instantOf(draft, 'end') ?? '',
      capacity: Number(draft.capacity),
      inviteeIds: draft.sameGuests ? undefined : draft.invitees.map(({ id }) => id),
      link: draft.link.trim() || null,
    };
    const parsed = eventFieldsSchema.safeParse(fields);
    const { placeId: venue, ...others } = findEventProblems(fields, new Date(), saved);

    const problems: Record<string, string | undefined> = { ...others, venue };
    for (const { path, message } of parsed.error?.issues ?? []) problems[String(path[0])] = message;
    for (const edge of EDGES) if (!fields[edge]) problems[edge] = SKIPPED_TIME_MESSAGE;

    for (const [field, message] of Object.entries(problems)) {
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    }
    return parsed.data ?? z.NEVER;
  });
}
