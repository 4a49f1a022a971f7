import { useTranslation } from 'react-i18next';

import type { VehicleBooking } from '@/api/schema';
import { Banner } from '@/components/banner';
import { ListGroup } from '@/components/card';
import { IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { SectionHeader } from '@/components/section-header';
import { useNow } from '@/device/device-context';
import { useFormat } from '@/i18n/use-format';

import { isFree, type Availability } from './availability';
import { isOpenBooking } from './booking-state';
import type { Slot } from './slot';
import { useBookingTexts } from './use-booking-texts';
import { describeVehicle, getVehicleName } from './vehicle-text';

/** The vehicle field lists the rest. */
const MAX_ALTERNATIVE_COUNT = 3;

interface BookingConflictProps {
  selected: Availability;
  availabilities: Availability[];
  onSelectSlot(slot: Slot): void;
  onSelectVehicle(vehicleId: string): void;
}

/** Names who holds the selected vehicle, and offers its next free slot and the other free vehicles. */
export function BookingConflict({
  selected,
  availabilities,
  onSelectSlot,
  onSelectVehicle,
}: BookingConflictProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { describeHolder } = useBookingTexts();
  const { vehicle, conflicts, freeSlot } = selected;
  return (
    <>
      <Banner
        title={t('fleet.editor.clashTitle', { vehicle: vehicle.label })}
        message={conflicts.map(describeHolder).join('\n')}
      />
      <SectionHeader variant="overline" title={t('fleet.editor.alternatives')} />
      <ListGroup>
        <ListItem
          leading={<IconTile icon="time-outline" />}
          title={t('fleet.editor.nextFreeSlot', { vehicle: vehicle.label })}
          subtitle={format.formatDateTimeRange(freeSlot.start, freeSlot.end)}
          onPress={() => onSelectSlot(freeSlot)}
        />
        {availabilities
          .filter(isFree)
          .slice(0, MAX_ALTERNATIVE_COUNT)
          .map((alternative) => (
            <ListItem
              key={alternative.id}
              leading={<IconTile icon="car-outline" tone="violet" />}
              title={getVehicleName(alternative.vehicle)}
              subtitle={describeVehicle(t, alternative.vehicle)}
              onPress={() => onSelectVehicle(alternative.id)}
            />
          ))}
      </ListGroup>
    </>
  );
}

/** What a maintenance block overlaps. It displaces open trips, and the server refuses it over anything else. */
export function AffectedBookings({ bookings }: { bookings: VehicleBooking[] }) {
  const { t } = useTranslation();
  const now = useNow();
  const { describeHolder } = useBookingTexts();
  const fixedBookings = bookings.filter(
    (booking) => booking.kind === 'maintenance' || !isOpenBooking(booking, now),
  );
  if (fixedBookings.length > 0)
    return (
      <Banner
        title={t('errors.vehicle_unavailable')}
        message={fixedBookings.map(describeHolder).join('\n')}
      />
    );
  return (
    <Banner
      title={t('fleet.editor.affected', { count: bookings.length })}
      message={[...bookings.map(describeHolder), t('fleet.editor.affectedMessage')].join('\n')}
    />
  );
}
