import type { Event, EventChanges, EventFields } from '@wagabout/contract';
import { mapKeys } from 'es-toolkit/object/mapKeys';
import { pick } from 'es-toolkit/object/pick';
import { ApiError } from '@/lib/api/api-error';
import { changedFields } from '@/lib/changed-fields';

const TIMES = ['start', 'end'] as const;
const VENUE = ['placeId', 'venueName', 'address', 'point'] as const;

/** What an edit sends. The times make sense only together, and so do the parts of a venue. */
export function changesTo(saved: Event, fields: EventFields): EventChanges {
  const changes = changedFields(saved, fields);
  const groups = [TIMES, VENUE].filter((group) => group.some((field) => field in changes));
  return { ...changes, ...pick(fields, groups.flat()) };
}

/** The server names the part of a venue that it refuses, and the editor has one row for them all. */
export function rethrowForEditor(error: unknown): never {
  if (!(error instanceof ApiError)) throw error;
  const fields = mapKeys(error.fields, (_message, name) =>
    VENUE.some((part) => part === name) ? 'venue' : name,
  );
  throw new ApiError(error.status, { code: error.code, message: error.message, fields });
}
