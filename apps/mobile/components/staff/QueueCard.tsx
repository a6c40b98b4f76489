import type { Place } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { useStack } from '@/hooks/app/use-stack';
import { joinDetails } from '@/lib/format';
import { pins } from '@/theme/pins';
import { space } from '@/theme/tokens';

/** One item of a queue: a row that names it, then its content and buttons. */
export function QueueCard({
  heading,
  children,
}: {
  heading: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <>
      {heading}
      <View style={styles.body}>{children}</View>
    </>
  );
}

export function PlaceQueueCard({
  place,
  children,
}: {
  place: Place;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useStack();
  const heading = (
    <Row
      leading={<IconDisc icon={pins[place.category].icon} tone="brand" />}
      title={place.name}
      strong
      detail={joinDetails(t(`places.category.${place.category}`), place.address)}
      onPress={() => navigate('PlaceDetail', { placeId: place.id })}
    />
  );
  return <QueueCard heading={heading}>{children}</QueueCard>;
}

const styles = StyleSheet.create({
  body: { gap: space.md, padding: space.lg, paddingTop: 0 },
});
