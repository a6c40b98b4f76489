import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { idSchema, instantSchema, linkSchema } from './fields.ts';
import { pointSchema } from './geo.ts';
import { photoKeySchema } from './photos.ts';
import { line, paragraph, required } from './text.ts';

export const EVENT_LIMITS = {
  title: 80,
  description: 1000,
  venueName: 100,
  address: 200,
  announcement: 500,
  inviteesAtOnce: 200,
  lengthDays: 31,
} as const;
export const EVENT_CAPACITY = { min: 2, max: 200 } as const;

export const eventVisibilitySchema = z.enum(['private', 'public'], 'Choose private or public.');
export type EventVisibility = z.infer<typeof eventVisibilitySchema>;

export const inviteeIdsSchema = z
  .array(idSchema, 'Choose who to invite.')
  .max(EVENT_LIMITS.inviteesAtOnce, `Invite up to ${EVENT_LIMITS.inviteesAtOnce} at a time.`);

/** Each field by itself. `findEventProblems` checks them against one another. */
export const eventFieldsSchema = z.object({
  title: required(line(EVENT_LIMITS.title), 'Give the event a title.'),
  description: paragraph(EVENT_LIMITS.description).optional(),
  start: instantSchema,
  end: instantSchema,
  /** The venue is this place on the map, or else the point and address below. */
  placeId: idSchema.nullish(),
  point: pointSchema.optional(),
  address: line(EVENT_LIMITS.address).optional(),
  venueName: line(EVENT_LIMITS.venueName).nullish(),
  visibility: eventVisibilitySchema,
  capacity: z
    .int(`Choose a capacity from ${EVENT_CAPACITY.min} to ${EVENT_CAPACITY.max}.`)
    .min(EVENT_CAPACITY.min)
    .max(EVENT_CAPACITY.max),
  inviteeIds: inviteeIdsSchema.optional(),
  official: z.boolean().optional(),
  coverKey: photoKeySchema.nullish(),
  link: linkSchema.nullish(),
});
export type EventFields = z.infer<typeof eventFieldsSchema>;

export const eventChangesSchema = eventFieldsSchema.omit({ official: true }).partial();
export type EventChanges = z.infer<typeof eventChangesSchema>;

export type EventProblems = Partial<Record<keyof EventFields, string>>;

/** What an edit is checked against. An `Event` has all of it. */
interface SavedEvent {
  start: string;
  goingCount: number;
  canTurnPublic: boolean;
}

/** A sentence for each field at odds with the rest. For an edit, pass the whole edited event. */
export function findEventProblems(
  event: Omit<EventFields, 'title'>,
  now: Date,
  saved?: SavedEvent,
): EventProblems {
  const problems: EventProblems = {};
  const [start, end] = [Date.parse(event.start), Date.parse(event.end)];

  const keepsItsStart = saved !== undefined && Date.parse(saved.start) === start;
  if (start < now.getTime() && !keepsItsStart) problems.start = 'The start can’t be in the past.';
  if (end <= start) problems.end = 'The end must be after the start.';
  if (end - start > EVENT_LIMITS.lengthDays * millisecondsInDay) {
    problems.end = `An event can last up to ${EVENT_LIMITS.lengthDays} days.`;
  }
  if (!event.placeId && !(event.point && (event.address || event.venueName))) {
    problems.placeId = 'Choose a place or an address.';
  }
  if (saved && event.capacity < saved.goingCount) {
    problems.capacity = `${saved.goingCount} are already going, so the capacity can’t be lower.`;
  }
  if (saved && event.visibility === 'public' && !saved.canTurnPublic) {
    problems.visibility = 'Guests have answered a private event, so it can’t turn public.';
  }
  if (event.official && event.visibility === 'private') {
    problems.visibility = 'Official events are always public.';
  }
  if (!event.official && event.coverKey) problems.coverKey = 'Only official events have a cover.';
  if (!event.official && event.link) problems.link = 'Only official events have a link.';
  return problems;
}
