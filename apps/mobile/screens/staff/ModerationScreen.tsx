import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FlaggedItems } from '@/components/staff/FlaggedItems';
import { PendingPlaces } from '@/components/staff/PendingPlaces';
import { SuggestedEdits } from '@/components/staff/SuggestedEdits';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { TopBar } from '@/components/ui/TopBar';
import { useWaitingCounts } from '@/hooks/staff/use-waiting-counts';
import { QUEUES, firstQueueWithWork, queueLabel, type Queue } from '@/lib/staff/queues';
import { space } from '@/theme/tokens';

export function ModerationScreen(): ReactNode {
  const { t } = useTranslation();
  const counts = useWaitingCounts();
  const [queue, setQueue] = useState(firstQueueWithWork(counts));

  return (
    <Screen>
      <TopBar title={t('staff.moderation.title')} />
      <View style={styles.queues}>
        <Segments<Queue>
          options={QUEUES}
          labelOf={(option) => queueLabel(option, counts)}
          value={queue}
          onChange={setQueue}
        />
      </View>
      {queue === 'places' && <PendingPlaces />}
      {queue === 'edits' && <SuggestedEdits />}
      {queue === 'flagged' && <FlaggedItems />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  queues: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
