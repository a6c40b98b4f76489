import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlaggedItems } from '@/components/staff/FlaggedItems';
import { PendingPlaces } from '@/components/staff/PendingPlaces';
import { SuggestedEdits } from '@/components/staff/SuggestedEdits';
import { Pinned, Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { TopBar } from '@/components/ui/TopBar';
import { useWaitingCounts } from '@/hooks/staff/use-waiting-counts';
import { QUEUES, firstQueueWithWork, queueLabel, type Queue } from '@/lib/staff/queues';

export function ModerationScreen(): ReactNode {
  const { t } = useTranslation();
  const counts = useWaitingCounts();
  const [queue, setQueue] = useState(firstQueueWithWork(counts));

  return (
    <Screen>
      <TopBar title={t('staff.moderation.title')} />
      <Pinned>
        <Segments<Queue>
          options={QUEUES}
          labelOf={(option) => queueLabel(option, counts)}
          value={queue}
          onChange={setQueue}
        />
      </Pinned>
      {queue === 'places' && <PendingPlaces />}
      {queue === 'edits' && <SuggestedEdits />}
      {queue === 'flagged' && <FlaggedItems />}
    </Screen>
  );
}
