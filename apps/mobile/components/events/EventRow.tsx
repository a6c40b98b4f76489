import type { Event } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useStack } from '@/hooks/app/use-stack';
import { useKeepEvent } from '@/hooks/events/use-event';
import { venueTitle } from '@/lib/events/event-facts';
import { formatEventDay, formatEventStart } from '@/lib/events/event-time';
import { joinDetails } from '@/lib/format';
import { usePalette } from '@/theme/palette';
import { radius, size, space } from '@/theme/tokens';
import { GlancePills } from './EventPills';

function DateTile({ event }: { event: Event }): ReactNode {
  const palette = usePalette();
  const isOn = event.status === 'scheduled';
  const [month, day] = [formatEventDay(event, 'MMM'), formatEventDay(event, 'd')];
  const ink = isOn ? 'brand' : 'muted';
  return (
    <View style={[styles.tile, { backgroundColor: isOn ? palette.brandSoft : palette.fill }]}>
      <Text variant="captionStrong" color={ink} style={styles.month}>
        {month}
      </Text>
      <Text variant="heading" color={ink}>
        {day}
      </Text>
    </View>
  );
}

interface Props {
  event: Event;
  /** When its list was loaded. Event detail opens on this copy, which also serves offline. */
  listedAt: number;
  /** Shows an official event's cover, and its partner's name in place of the venue. */
  featured?: boolean;
  pills?: ReactNode;
}

export function EventRow({ event, listedAt, featured, pills }: Props): ReactNode {
  const stack = useStack();
  const keepEvent = useKeepEvent();
  const byline = (featured && event.partnerName) || venueTitle(event);

  function open(): void {
    keepEvent(event, listedAt);
    stack.navigate('EventDetail', { eventId: event.id });
  }

  return (
    <Tappable onPress={open}>
      {featured && event.coverKey ? <Photo photoKey={event.coverKey} style={styles.cover} /> : null}
      <View style={styles.row}>
        <DateTile event={event} />
        <View style={styles.words}>
          <Text variant="strong">{event.title}</Text>
          <Text variant="secondary" color="muted" numberOfLines={2}>
            {joinDetails(formatEventStart(event), byline)}
          </Text>
          <View style={styles.pills}>{pills ?? <GlancePills event={event} />}</View>
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 2.4 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  tile: { minWidth: size.button, padding: space.xs, borderRadius: radius.sm, alignItems: 'center' },
  month: { textTransform: 'uppercase' },
  words: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
});
