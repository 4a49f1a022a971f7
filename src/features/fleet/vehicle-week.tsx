import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card, ListGroup } from '@/components/card';
import { joinClasses } from '@/components/class-names';
import { PeriodStepper } from '@/components/period-stepper';
import { SectionHeader } from '@/components/section-header';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import {
  addDays,
  doRangesOverlap,
  getDayOfMonth,
  getDayRange,
  getWeekStart,
  listDays,
  type Day,
} from '@/lib/dates';
import { useRecords } from '@/session/queries';
import { useAccount } from '@/session/session-context';

import { BookingRow } from './booking-row';
import { Timeline, TimelineTicks } from './timeline';
import { getDayScale } from './timeline-scale';
import { useBookingTexts } from './use-booking-texts';

interface VehicleWeekProps {
  vehicleId: string;
  selectedDay: Day;
  onSelectDay(day: Day): void;
}

/** One timeline for each day of the selected day's week, and that day's bookings below. */
export function VehicleWeek({ vehicleId, selectedDay, onSelectDay }: VehicleWeekProps) {
  const { t } = useTranslation();
  const { timeZone } = useAccount();
  const format = useFormat();
  const { getHolderName } = useBookingTexts();
  const firstDay = getWeekStart(selectedDay);
  const lastDay = addDays(firstDay, 6);
  const week = getDayRange(firstDay, lastDay, timeZone);
  const filter = { parentId: vehicleId, status: 'booked', endsAfter: week.start, startsBefore: week.end };
  const bookings = useRecords('vehicle_booking', filter).data ?? [];
  const listBookings = (day: Day) =>
    bookings.filter((booking) => doRangesOverlap(booking, getDayRange(day, day, timeZone)));
  const selectedBookings = listBookings(selectedDay);

  return (
    <>
      <Card className="gap-1">
        <PeriodStepper
          title={format.formatDayRange(firstDay, lastDay)}
          previousLabel={t('fleet.vehicle.previousWeek')}
          nextLabel={t('fleet.vehicle.nextWeek')}
          onStep={(direction) => onSelectDay(addDays(selectedDay, direction * 7))}
          className="-mx-2 -mt-2"
        />
        <View className="-mx-2">
          {listDays(firstDay, lastDay).map((day) => (
            <Pressable
              key={day}
              role="button"
              aria-selected={day === selectedDay}
              aria-label={`${format.formatDay(day, 'weekdayLong')}, ${t('fleet.vehicle.bookingCount', { count: listBookings(day).length })}`}
              onPress={() => onSelectDay(day)}
              className={joinClasses(
                'min-h-11 flex-row items-center rounded-control border px-2 active:opacity-70',
                day === selectedDay ? 'border-primary' : 'border-transparent',
              )}
            >
              <Text
                variant="caption"
                weight="bold"
                color={day === format.today ? 'primary' : 'foreground'}
                maxFontSizeMultiplier={1.2}
                className="w-16"
              >
                {format.formatDay(day, 'weekdayAbbreviation')} {getDayOfMonth(day)}
              </Text>
              <View className="flex-1">
                <Timeline scale={getDayScale(day, bookings, timeZone)} bookings={bookings} />
              </View>
            </Pressable>
          ))}
        </View>
        <View className="pl-16">
          <TimelineTicks scale={getDayScale(firstDay, bookings, timeZone)} />
        </View>
      </Card>
      <SectionHeader title={format.formatRelativeDay(selectedDay, 'weekdayLong')} />
      {selectedBookings.length > 0 ? (
        <ListGroup>
          {selectedBookings.map((booking) => (
            <BookingRow key={booking.id} booking={booking} title={getHolderName(booking)} />
          ))}
        </ListGroup>
      ) : (
        <Card>
          <Text color="foreground-muted">{t('fleet.vehicle.freeDay')}</Text>
        </Card>
      )}
    </>
  );
}
