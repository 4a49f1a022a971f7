import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip, TripLog } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { HeroCard } from '@/components/card';
import { CardList } from '@/components/card-list';
import { EmptyState } from '@/components/empty-state';
import { ListItem } from '@/components/list-item';
import { Pill } from '@/components/pill';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { Text } from '@/components/text';
import { useAction } from '@/components/use-action';
import { MonthPicker } from '@/features/statements/month-picker';
import { joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { getMonthOfDay } from '@/lib/dates';
import { useRecord } from '@/session/queries';
import { useSession } from '@/session/session-context';

import { shareTripLog, useTripLog } from './trip-log';
import { useBookingTexts } from './use-booking-texts';
import { getVehicleName } from './vehicle-text';

export function TripLogScreen({ route }: RouteProps<'TripLog'>) {
  const { t } = useTranslation();
  const session = useSession();
  const [month, setMonth] = useState(getMonthOfDay(useFormat().today));
  const query = useTripLog(route.params.vehicleId, month);
  const tripLog = query.data?.trips.length ? query.data : undefined;
  const share = useAction((sharedLog: TripLog) => shareTripLog(session, sharedLog));
  return (
    <Screen
      title={t('fleet.trips.title')}
      layout="fill"
      toolbar={<MonthPicker month={month} onChange={setMonth} />}
      footer={
        tripLog && (
          <Button
            icon="share-outline"
            label={t('fleet.trips.export')}
            isLoading={share.isRunning}
            onPress={() => share.run(tripLog)}
            className="flex-1"
          />
        )
      }
    >
      <CardList
        sections={[
          { key: 'trips', items: (tripLog?.trips ?? []).map((trip) => ({ id: trip.bookingId, trip })) },
        ]}
        header={tripLog && <TripLogSummary tripLog={tripLog} />}
        renderItem={({ trip }) => <TripRow trip={trip} />}
        empty={
          <QueryFallback query={query}>
            <EmptyState icon="speedometer-outline" title={t('fleet.trips.emptyTitle')} />
          </QueryFallback>
        }
      />
    </Screen>
  );
}

function TripLogSummary({ tripLog: { vehicle, trips, totalKm } }: { tripLog: TripLog }) {
  const { t } = useTranslation();
  const { formatKm } = useBookingTexts();
  return (
    <>
      <HeroCard className="gap-1">
        <Text variant="overline" color="accent">
          {getVehicleName(vehicle)}
        </Text>
        <Text variant="display" color="on-hero">
          {formatKm(totalKm)}
        </Text>
        <Text color="on-hero-muted">{t('fleet.trips.count', { count: trips.length })}</Text>
      </HeroCard>
      {trips.some((trip) => trip.odometerKm === undefined) && (
        <Banner tone="neutral" icon="information-circle-outline" title={t('fleet.trips.missingReadings')} />
      )}
    </>
  );
}

function TripRow({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const { formatKm } = useBookingTexts();
  const isCached = !!useRecord('vehicle_booking', trip.bookingId).data;
  return (
    <ListItem
      title={trip.driverName}
      subtitle={format.formatDateTimeRange(trip.start, trip.end)}
      trailing={
        trip.odometerKm === undefined ? (
          <Pill tone="warning" label={t('fleet.trips.noReading')} />
        ) : (
          <Text weight="bold" isTabular>
            {trip.distanceKm === undefined ? '–' : formatKm(trip.distanceKm)}
          </Text>
        )
      }
      onPress={isCached ? () => navigate('VehicleBooking', { id: trip.bookingId }) : undefined}
    >
      <Text variant="caption" color={trip.damageNote ? 'danger' : 'foreground-muted'} numberOfLines={2}>
        {joinParts(trip.damageNote && t('fleet.booking.damage'), trip.purpose)}
      </Text>
    </ListItem>
  );
}
