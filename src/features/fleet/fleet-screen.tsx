import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/button';
import { CardList } from '@/components/card-list';
import { EmptyState } from '@/components/empty-state';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { SectionHeader } from '@/components/section-header';
import { SegmentedControl } from '@/components/segmented-control';
import { useNow } from '@/device/device-context';
import { ConflictBanner } from '@/features/sync/conflict-banner';
import { SyncPill } from '@/features/sync/sync-pill';
import { useUnsentCounts } from '@/session/queries';
import { useAccount, useIsOnline } from '@/session/session-context';

import { BookingRow } from './booking-row';
import { getBookingSection, isOpenBooking } from './booking-state';
import { useTrips } from './queries';
import { useVehicleSearch } from './use-vehicle-search';
import { BookSelectedButton, VehicleSearchList } from './vehicle-search-list';
import { getVehicleName } from './vehicle-text';

type Segment = 'find' | 'bookings';

const BOOKING_PAGE_SIZE = 200;

export function FleetScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { user, isCoordinator } = useAccount();
  const isOnline = useIsOnline();
  const now = useNow();
  const [segment, setSegment] = useState<Segment>('find');
  const [bookingLimit, setBookingLimit] = useState(BOOKING_PAGE_SIZE);
  const search = useVehicleSearch();
  const tripsQuery = useTrips({ userId: user.id, order: 'descending', limit: bookingLimit });
  const openCount = tripsQuery.data?.filter(({ booking }) => isOpenBooking(booking, now)).length;
  const bookingsLabel = t('fleet.segments.bookings');

  return (
    <Screen
      title={t('navigation.fleet')}
      layout="fill"
      actions={
        <>
          {!isOnline && <SyncPill />}
          {isCoordinator && (
            <IconButton
              icon="construct-outline"
              label={t('fleet.vehicle.manage')}
              onPress={() => navigate('Vehicles')}
            />
          )}
        </>
      }
      toolbar={
        <SegmentedControl<Segment>
          value={segment}
          onChange={setSegment}
          options={[
            { value: 'find', label: t('fleet.segments.find') },
            { value: 'bookings', label: openCount ? `${bookingsLabel} ${openCount}` : bookingsLabel },
          ]}
        />
      }
      footer={
        segment === 'find' &&
        search.selected && <BookSelectedButton selected={search.selected} slot={search.slot} />
      }
    >
      {segment === 'find' ? (
        <VehicleSearchList search={search} />
      ) : (
        <OwnBookingList
          query={tripsQuery}
          onFind={() => setSegment('find')}
          onEndReached={() => setBookingLimit((tripsQuery.data?.length ?? 0) + BOOKING_PAGE_SIZE)}
        />
      )}
    </Screen>
  );
}

interface OwnBookingListProps {
  /** Latest first. */
  query: ReturnType<typeof useTrips>;
  onFind(): void;
  onEndReached(): void;
}

function OwnBookingList({ query, onFind, onEndReached }: OwnBookingListProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { rejectedCount } = useUnsentCounts();
  const sections = (['current', 'upcoming', 'past'] as const).map((key) => {
    const trips = (query.data ?? []).filter(({ booking }) => getBookingSection(booking, now) === key);
    return {
      key,
      header: <SectionHeader title={t(`fleet.bookings.${key}`)} />,
      items: key === 'upcoming' ? trips.reverse() : trips,
    };
  });
  return (
    <CardList
      sections={sections}
      header={rejectedCount > 0 && <ConflictBanner />}
      renderItem={({ booking, vehicle }) => <BookingRow booking={booking} title={getVehicleName(vehicle)} />}
      onEndReached={onEndReached}
      empty={
        <QueryFallback query={query}>
          <EmptyState
            icon="car-outline"
            title={t('fleet.bookings.emptyTitle')}
            message={t('fleet.bookings.emptyMessage')}
            action={{ label: t('fleet.segments.find'), onPress: onFind }}
          />
        </QueryFallback>
      }
    />
  );
}
