import type { OwnerCard } from '@wagabout/contract';
import { xorBy } from 'es-toolkit/array/xorBy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/photos/Avatar';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { RowCard } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/CheckRow';
import { PagedList } from '@/components/ui/PagedList';
import { RoundButton } from '@/components/ui/RoundButton';
import { Pinned, Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { TopBar } from '@/components/ui/TopBar';
import { useDebounced } from '@/hooks/app/use-debounced';
import { useInviteCandidates } from '@/hooks/events/use-invitations';
import { portraits } from '@/theme/portraits';

interface Props {
  /** Leaves out those who are already guests of this event. */
  eventId?: string;
  chosenBefore?: OwnerCard[];
  doneLabel: string;
  onDone(chosen: OwnerCard[]): unknown;
}

/** A whole screen for picking from the owners whom the host has chatted with or wagged. */
export function InviteeChooser({
  eventId,
  chosenBefore = [],
  doneLabel,
  onDone,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(chosenBefore);
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  const candidates = useInviteCandidates(eventId, q);

  return (
    <Screen>
      <TopBar title={t('events.invitees.chosen', { count: chosen.length })}>
        <RoundButton icon="checkmark" label={doneLabel} primary onPress={() => onDone(chosen)} />
      </TopBar>
      <Pinned>
        <RowCard>
          <SearchBox label={t('events.invitees.search')} value={search} onChange={setSearch} />
        </RowCard>
      </Pinned>
      <PagedList
        read={candidates}
        renderItem={(owner) => (
          <CheckRow
            leading={<Avatar photoKey={owner.dog?.photoKey} />}
            title={owner.displayName}
            detail={owner.dog?.name}
            checked={chosen.some(({ id }) => id === owner.id)}
            onPress={() => setChosen(xorBy(chosen, [owner], ({ id }) => id))}
          />
        )}
        empty={
          <BlankSlate
            art={q ? 'search' : portraits.jackRussell}
            title={q ? t('events.guests.noMatch') : t('events.invitees.empty')}
            detail={t('events.invitees.emptyDetail')}
          />
        }
      />
    </Screen>
  );
}
