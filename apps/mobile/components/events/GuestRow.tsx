import type { Event, Guest } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/photos/Avatar';
import { CheckMark } from '@/components/ui/CheckRow';
import { Row } from '@/components/ui/Row';
import { Spinner } from '@/components/ui/Spinner';
import { Tappable } from '@/components/ui/Tappable';
import { useCheckIn } from '@/hooks/events/use-check-in';
import { useGuestMenu } from '@/hooks/events/use-guest-menu';
import { joinDetails } from '@/lib/format';

export function GuestRow({ event, guest }: { event: Event; guest: Guest }): ReactNode {
  const { t } = useTranslation();
  const openMenu = useGuestMenu(event, guest);
  const toggleCheckIn = useCheckIn(event.id, guest);
  const canCheckIn = event.canManage && event.checkInOpen;

  return (
    <View style={styles.row}>
      <View style={styles.guest}>
        <Row
          leading={<Avatar photoKey={guest.dogs[0]?.photoKey} />}
          title={guest.displayName}
          strong
          detail={joinDetails(
            guest.isHost && t('events.detail.host'),
            guest.dogs.map((dog) => dog.name).join(', '),
            guest.checkedIn && t('events.guests.checkedIn'),
          )}
          trailing={canCheckIn ? false : undefined}
          onPress={openMenu}
        />
      </View>
      {canCheckIn && (
        <Tappable
          role="checkbox"
          aria-label={t('events.guests.checkIn', { name: guest.displayName })}
          aria-checked={guest.checkedIn}
          onPress={toggleCheckIn}
          style={styles.checkIn}
        >
          {(isBusy) => (isBusy ? <Spinner /> : <CheckMark checked={guest.checkedIn} />)}
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  guest: { flex: 1 },
  checkIn: { width: 64, alignItems: 'center', justifyContent: 'center' },
});
