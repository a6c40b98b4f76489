import type { QueuedFlag } from '@wagabout/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Inset } from '@/components/ui/Inset';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { formatAgo, joinDetails } from '@/lib/format';
import { EvidencePhotos } from './EvidencePhotos';

export function FlagReason({ flag }: { flag: QueuedFlag }): ReactNode {
  const { t } = useTranslation();
  const [showsMessages, setShowsMessages] = useState(false);
  const count = flag.messages.length;

  return (
    <Inset ground="floor">
      <Text variant="captionStrong" color="muted">
        {joinDetails(
          t('staff.flagged.flaggedBy', { name: flag.reporterName ?? t('common.deletedUser') }),
          formatAgo(flag.createdAt),
        )}
      </Text>
      <Text variant="secondary">{flag.reason}</Text>
      {count > 0 && (
        <TextButton
          icon="chatbubbles-outline"
          label={
            showsMessages ? t('staff.flagged.hideMessages') : t('staff.flagged.messages', { count })
          }
          onPress={() => setShowsMessages(!showsMessages)}
        />
      )}
      {showsMessages &&
        flag.messages.map(({ id, senderName, text, imageKey }) => (
          <Inset key={id} ground="card">
            <Text variant="captionStrong" color="muted">
              {senderName ?? t('common.deletedUser')}
            </Text>
            {imageKey ? (
              <EvidencePhotos photoKeys={[imageKey]} />
            ) : (
              <Text variant="secondary">{text}</Text>
            )}
          </Inset>
        ))}
    </Inset>
  );
}
