import type { Event } from '@wagabout/contract';
import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/photos/Avatar';
import { Row } from '@/components/ui/Row';
import { useStack } from '@/hooks/app/use-stack';
import { spotsLeft } from '@/lib/events/event-facts';
import { usePalette } from '@/theme/palette';
import { radius, space } from '@/theme/tokens';

function Faces({ photoKeys }: { photoKeys: string[] }): ReactNode {
  const borderColor = usePalette().card;
  return (
    <View style={styles.faces}>
      {photoKeys.map((photoKey, index) => (
        <View key={index} style={[styles.face, { borderColor }]}>
          <Avatar photoKey={photoKey} size={32} />
        </View>
      ))}
    </View>
  );
}

export function GuestsSummary({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const { capacity, attendeePhotoKeys } = event;
  const left = spotsLeft(event);
  const room = left > 0 ? t('events.counts.spotsOf', { left, capacity }) : t('events.full');
  const some = (kind: 'maybe' | 'waitlisted' | 'pending', count = 0): string | false =>
    count > 0 && t(`events.counts.${kind}`, { count });
  const counts = compact([
    event.status === 'scheduled' && room,
    some('maybe', event.maybeCount),
    some('waitlisted', event.waitlistCount),
    some('pending', event.hostCounts?.pending),
  ]);

  return (
    <Row
      icon={attendeePhotoKeys.length === 0 ? 'people-outline' : undefined}
      leading={<Faces photoKeys={attendeePhotoKeys} />}
      title={t('events.counts.going', { count: event.goingCount })}
      strong
      detail={counts.join('\n')}
      onPress={() => stack.navigate('EventGuests', { eventId: event.id })}
    />
  );
}

const styles = StyleSheet.create({
  faces: { flexDirection: 'row', paddingRight: space.md },
  face: { marginRight: -space.md, borderWidth: 2, borderRadius: radius.round },
});
