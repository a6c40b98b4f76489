import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/account/use-account';
import { useMyDogs } from '@/hooks/dogs/use-my-dogs';
import { blankDraft, draftAWeekOn, draftOf, type EventDraft } from '@/lib/events/event-draft';
import type { EventEditorParams } from '@/lib/routes';

/** What the Event editor opens with. */
export function useFirstDraft({
  event,
  copyOf,
  invitee,
  official = false,
}: EventEditorParams): EventDraft {
  const { t } = useTranslation();
  const { timeZone } = useAccount();
  const ownDog = useMyDogs().data?.find((dog) => dog.visible);

  const [draft] = useState(() => {
    if (event) return draftOf(event);
    if (copyOf) return draftAWeekOn(copyOf);
    const blank = blankDraft(official, timeZone);
    if (!invitee) return blank;

    const other = invitee.dog?.name ?? invitee.displayName;
    const title = ownDog
      ? t('events.editor.playDateOf', { own: ownDog.name, other })
      : t('events.editor.playDateWith', { other });
    return { ...blank, title, invitees: [invitee] };
  });
  return draft;
}
