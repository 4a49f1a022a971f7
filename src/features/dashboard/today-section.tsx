import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '@/components/button';
import { ListGroup } from '@/components/card';
import { SectionHeader } from '@/components/section-header';
import { useNow } from '@/device/device-context';
import type { AgendaItem } from '@/features/calendar/agenda-item';
import { AgendaRow } from '@/features/calendar/agenda-row';
import { BookingRow } from '@/features/fleet/booking-row';
import { useOwnBookings } from '@/features/fleet/queries';
import { getVehicleName } from '@/features/fleet/vehicle-text';
import { useFormat } from '@/i18n/use-format';
import { getDayRange, getEpochMs } from '@/lib/dates';
import { useAccount } from '@/session/session-context';

const MAX_ITEM_COUNT = 5;

/** The rest of today with the user's vehicle bookings. It renders nothing when the day is free. */
export function TodaySection({ items }: { items: AgendaItem[] }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { today } = useFormat();
  const now = useNow();
  const { start, end } = getDayRange(today, today, useAccount().timeZone);
  const trips = useOwnBookings(start, end).data?.filter(({ booking }) => new Date(booking.end) > now) ?? [];
  const rows = [
    ...items
      .slice(0, MAX_ITEM_COUNT)
      .map((item) => ({ start: item.start, element: <AgendaRow key={item.id} item={item} /> })),
    ...trips.map(({ id, booking, vehicle }) => ({
      start: booking.start,
      element: <BookingRow key={id} booking={booking} title={getVehicleName(vehicle)} />,
    })),
  ].sort((a, b) => getEpochMs(a.start) - getEpochMs(b.start));
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('dashboard.restOfToday')}
        trailing={
          <LinkButton
            label={t('navigation.calendar')}
            onPress={() => navigate('Tabs', { screen: 'Calendar' })}
          />
        }
      />
      <ListGroup>{rows.map((row) => row.element)}</ListGroup>
    </>
  );
}
