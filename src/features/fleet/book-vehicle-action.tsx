import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/card';
import { IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { useNow } from '@/device/device-context';
import { useFormat } from '@/i18n/use-format';
import { getEpochMs } from '@/lib/dates';
import { useRecordCount } from '@/session/queries';
import { useAccount } from '@/session/session-context';

import { BookingRow } from './booking-row';
import { isLinkedTo, type BookingLink } from './booking-state';
import { useTrips } from './queries';
import { addTravelTime, type Slot } from './slot';
import { getVehicleName } from './vehicle-text';

/** For an assignment or appointment: its bookings, or else "Book a vehicle" with travel time either side. */
export function BookVehicleAction({
  start,
  end,
  purpose,
  ...link
}: Slot & BookingLink & { purpose: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const now = useNow();
  const vehicleCount = useRecordCount('vehicle', { status: 'active' }).data;
  const ownTrips = useTrips({
    userId: useAccount().user.id,
    status: 'booked',
    endsAfter: getLookupStart(start, now),
  }).data;
  if (!ownTrips) return null;

  const linkedTrips = ownTrips.filter(({ booking }) => isLinkedTo(booking, link));
  if (linkedTrips.length > 0) {
    return (
      <ListGroup>
        {linkedTrips.map(({ id, booking, vehicle }) => (
          <BookingRow key={id} booking={booking} title={getVehicleName(vehicle)} />
        ))}
      </ListGroup>
    );
  }
  if (!vehicleCount || getEpochMs(end) <= now.getTime()) return null;
  const slot = addTravelTime({ start, end });
  return (
    <ListGroup>
      <ListItem
        leading={<IconTile icon="car-outline" tone="violet" />}
        title={t('fleet.editor.newTrip')}
        subtitle={format.formatDateTimeRange(slot.start, slot.end)}
        onPress={() => navigate('VehicleBookingEditor', { ...slot, ...link, purpose, hasTravelTime: true })}
      />
    </ListGroup>
  );
}

/** Reaches back to now, so that the booking of an assignment that was postponed is still found. */
function getLookupStart(start: string, now: Date): Date {
  return new Date(Math.min(getEpochMs(start), now.getTime()));
}
