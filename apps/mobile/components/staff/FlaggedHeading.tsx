import type { FlaggedItem } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { useStack } from '@/hooks/app/use-stack';

const ICONS = {
  dog: 'paw',
  user: 'person',
  place: 'location',
  event: 'calendar',
  report: 'megaphone',
} as const;

/** Names a flagged item, and opens its own screen where staff can see that. */
export function FlaggedHeading({ item }: { item: FlaggedItem }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useStack();
  const { targetType, id, author } = item;

  const ownersDog = author?.dog ?? undefined;
  const open = {
    dog: () => navigate('DogProfile', { dogId: id }),
    user: ownersDog && (() => navigate('DogProfile', { dogId: ownersDog.id })),
    place: () => navigate('PlaceDetail', { placeId: id }),
    event: () => navigate('EventDetail', { eventId: id }),
    report: () => navigate('ReportDetail', { reportId: id }),
  }[targetType];
  const canOpen = targetType === 'place' || !(item.isPrivate || item.isHidden);

  const type = t(`staff.flagged.type.${targetType}`);
  const name = item.partnerName ?? author?.displayName;
  return (
    <Row
      leading={<IconDisc icon={ICONS[targetType]} tone="danger" />}
      title={item.title}
      strong
      detail={name && targetType !== 'user' ? t('staff.flagged.by', { type, name }) : type}
      onPress={canOpen ? open : undefined}
    />
  );
}
