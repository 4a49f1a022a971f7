import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { Pill } from '@/components/pill';
import type { Cached } from '@/database/read-records';
import { useNow } from '@/device/device-context';
import { useFormat } from '@/i18n/use-format';

import { getBookingState, isOpenBooking, tonesByState } from './booking-state';

/** A row of a ListGroup or CardList that opens the booking. */
export function BookingRow({ booking, title }: { booking: Cached<'vehicle_booking'>; title: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const now = useNow();
  const state = getBookingState(booking, now);
  const isMaintenance = booking.kind === 'maintenance';
  const iconTone = isMaintenance ? 'warning' : 'violet';
  // These states are plain from the row's section or title.
  const isSelfEvident = state === 'upcoming' || state === 'returned' || state === 'maintenance';
  return (
    <ListItem
      leading={
        <IconTile
          icon={isMaintenance ? 'construct-outline' : 'car-outline'}
          tone={isOpenBooking(booking, now) ? iconTone : 'neutral'}
        />
      }
      title={title}
      subtitle={format.formatDateTimeRange(booking.start, booking.end)}
      onPress={() => navigate('VehicleBooking', { id: booking.id })}
    >
      {!isSelfEvident && (
        <View className="mt-1.5 items-start">
          <Pill tone={tonesByState[state]} label={t(`fleet.state.${state}`)} />
        </View>
      )}
    </ListItem>
  );
}
