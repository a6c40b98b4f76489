import type { FlaggedItem } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Button, ButtonRow } from '@/components/ui/Button';
import { HeadedCard } from '@/components/ui/HeadedCard';
import { PagedList } from '@/components/ui/PagedList';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Wrap } from '@/components/ui/Wrap';
import { useStack } from '@/hooks/app/use-stack';
import { useFlaggedItems } from '@/hooks/staff/use-queues';
import { EvidencePhotos } from './EvidencePhotos';
import { FlaggedHeading } from './FlaggedHeading';
import { FlagReason } from './FlagReason';

interface CardProps {
  item: FlaggedItem;
  onDismiss(): Promise<void>;
}

function FlaggedCard({ item, onDismiss }: CardProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useStack();
  const unlistedFlags = item.flagCount - item.flags.length;
  const warnLabel = t(`staff.flagged.${item.canSuspend ? 'warnOrSuspend' : 'warn'}`);

  return (
    <HeadedCard heading={<FlaggedHeading item={item} />}>
      <EvidencePhotos photoKeys={item.photoKeys} />
      {item.detail ? <Text variant="secondaryStrong">{item.detail}</Text> : null}
      {item.text ? <Text variant="secondary">{item.text}</Text> : null}
      <Wrap>
        <Pill
          icon="flag"
          tone="danger"
          label={t('staff.flagged.count', { count: item.flagCount })}
        />
        {item.isPrivate && <Pill icon="lock-closed" label={t('staff.flagged.private')} />}
        {item.isHidden && <Pill icon="eye-off" tone="notice" label={t('staff.flagged.hidden')} />}
      </Wrap>
      {item.flags.map((flag) => (
        <FlagReason key={flag.id} flag={flag} />
      ))}
      {unlistedFlags > 0 && (
        <Text variant="caption" color="muted">
          {t('staff.flagged.more', { count: unlistedFlags })}
        </Text>
      )}
      {item.whyNotUphold !== null && (
        <Text variant="caption" color="muted">
          {item.whyNotUphold}
        </Text>
      )}
      <ButtonRow>
        {item.canDismiss ? (
          <Button
            label={t('staff.flagged.dismiss.action')}
            variant="secondary"
            onPress={onDismiss}
          />
        ) : (
          <Button
            label={t('staff.flagged.mendEvent')}
            variant="secondary"
            onPress={() => navigate('EventDetail', { eventId: item.id })}
          />
        )}
        {item.targetType === 'place' && (
          <Button
            label={t('common.edit')}
            variant="secondary"
            onPress={() => navigate('PlaceEditor', { placeId: item.id })}
          />
        )}
        {item.whyNotUphold === null && (
          <Button
            label={item.targetType === 'user' ? warnLabel : t('common.remove')}
            variant="danger"
            onPress={() => navigate('RulingEditor', { flagged: item })}
          />
        )}
      </ButtonRow>
    </HeadedCard>
  );
}

export function FlaggedItems(): ReactNode {
  const { t } = useTranslation();
  const { queue, dismiss } = useFlaggedItems();
  return (
    <PagedList
      read={queue}
      hasOwnCard={() => true}
      renderItem={(item) => (
        <FlaggedCard key={item.id} item={item} onDismiss={() => dismiss(item)} />
      )}
      empty={
        <BlankSlate
          art="flag-outline"
          title={t('staff.flagged.empty')}
          detail={t('staff.flagged.emptyDetail')}
        />
      }
    />
  );
}
