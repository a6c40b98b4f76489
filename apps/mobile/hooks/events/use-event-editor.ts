import { eventEndpoints, type Event, type EventFields, type WallClock } from '@wagabout/contract';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useAccount } from '@/hooks/account/use-account';
import { useStack } from '@/hooks/app/use-stack';
import { useEditor, type Editor } from '@/hooks/forms/use-editor';
import { useWrite, type ClaimKey } from '@/hooks/server/use-write';
import { messageOf } from '@/lib/api/api-error';
import { EVENT_READS } from '@/lib/cache/outdated-reads';
import { endAfterMove, type EventDraft } from '@/lib/events/event-draft';
import { eventDraftSchema } from '@/lib/events/event-draft-schema';
import { changesTo, rethrowForEditor } from '@/lib/events/event-saving';
import type { EventEditorParams } from '@/lib/routes';
import { useKeepEvent } from './use-event';
import { useFirstDraft } from './use-first-draft';
import { useVenues } from './use-venues';

const AS_IF_TYPED = { shouldDirty: true, shouldValidate: true };

export interface EventEditor extends Editor<EventDraft, EventFields> {
  /** The venue's, or the owner's own until there is one. */
  timeZone: string;
  checkTimes(): void;
  keepLength(from: WallClock, to: WallClock): void;
}

/** Each way into the editor has its own draft, so a play date never opens on another's guests. */
function draftNameOf({ event, copyOf, invitee, placeId, official }: EventEditorParams): string {
  return ['event', event?.id, copyOf?.id, invitee?.id, placeId, official].join(':');
}

export function useEventEditor(params: EventEditorParams): EventEditor {
  const { event, copyOf, placeId, picked } = params;
  const stack = useStack();
  const account = useAccount();
  const venues = useVenues();
  const keepEvent = useKeepEvent();
  const create = useWrite(eventEndpoints.create, EVENT_READS);
  const update = useWrite(eventEndpoints.update, EVENT_READS);
  const hostAgain = useWrite(eventEndpoints.hostAgain, EVENT_READS);

  function send(body: EventFields, claimKey: ClaimKey): Promise<Event> {
    if (event) return update({ params: { id: event.id }, body: changesTo(event, body) });
    return copyOf
      ? hostAgain({ params: { id: copyOf.id }, body }, claimKey)
      : create({ body }, claimKey);
  }

  const editor = useEditor({
    schema: eventDraftSchema(account.timeZone, event),
    defaults: useFirstDraft(params),
    draftName: draftNameOf(params),
    save: (fields, { claimKey }) => send(fields, claimKey).catch(rethrowForEditor),
    onSaved(saved) {
      keepEvent(saved);
      if (event) stack.goBack();
      else stack.replace('EventDetail', { eventId: saved.id });
    },
  });
  const { form } = editor;
  const timeZone = useWatch({ control: form.control, name: 'venue' })?.timeZone ?? account.timeZone;

  const startAtPlace = useEffectEvent((id: string) =>
    venues.atPlaceWithId(id).then(
      (venue) => form.setValue('venue', form.getValues('venue') ?? venue),
      (error: unknown) => form.setError('venue', { message: messageOf(error) }),
    ),
  );
  useEffect(() => {
    if (placeId) void startAtPlace(placeId);
  }, [placeId]);

  useEffect(() => {
    if (picked?.venue) form.setValue('venue', picked.venue, AS_IF_TYPED);
    if (picked?.invitees) form.setValue('invitees', picked.invitees, AS_IF_TYPED);
  }, [form, picked]);

  const checkTimes = (): void => void form.trigger(['start', 'end']);

  function keepLength(start: WallClock, movedStart: WallClock): void {
    form.setValue('end', endAfterMove({ start, end: form.getValues('end') }, movedStart, timeZone));
    checkTimes();
  }

  return { ...editor, timeZone, checkTimes, keepLength };
}
