import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { useConfirm } from '@/components/confirm';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useNow } from '@/device/device-context';
import { joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { doRangesOverlap, getEpochMs, type Instant } from '@/lib/dates';
import { useSession } from '@/session/session-context';

import { isLinkedTo, type BookingLink } from './booking-state';
import { cancelBookings } from './mutations';
import { listTrips, useTrips, type BookingWithVehicle } from './queries';

/** The bookings of an assignment or appointment, or the user's own in a half-open range. */
export type BookingScope = BookingLink | { from: Instant; until: Instant };

/** A trip that has begun is left out: it is returned, not cancelled. Links reach only those who may cancel. */
function selectTrips(trips: BookingWithVehicle[], scope: BookingScope, userId: string, now: Date) {
  return trips.filter(({ booking }) => {
    if (getEpochMs(booking.start) <= now.getTime()) return false;
    return 'from' in scope
      ? booking.userId === userId && doRangesOverlap(booking, { start: scope.from, end: scope.until })
      : isLinkedTo(booking, scope);
  });
}

function useCancellation() {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useSession();
  const showToast = useToast();
  return {
    describeOffer: (trips: BookingWithVehicle[]) => ({
      title: t('fleet.offer.title', { count: trips.length }),
      message: trips
        .map(({ booking, vehicle }) =>
          joinParts(vehicle.label, format.formatDateTimeRange(booking.start, booking.end)),
        )
        .join('\n'),
      confirmLabel: t('fleet.offer.cancel', { count: trips.length }),
    }),
    async cancelTrips(trips: BookingWithVehicle[]) {
      await cancelBookings(
        session,
        trips.map(({ booking }) => booking),
      );
      showToast({ message: t('fleet.booking.cancelled', { count: trips.length }) });
    },
  };
}

/** A banner that cancels the upcoming bookings in a scope. It renders nothing without any. */
export function CancelBookingsOffer(scope: BookingScope) {
  const { userId } = useSession();
  const now = useNow();
  const { describeOffer, cancelTrips } = useCancellation();
  const trips = selectTrips(useTrips({ status: 'booked', startsFrom: now }).data ?? [], scope, userId, now);
  const cancel = useAction(() => cancelTrips(trips));
  if (trips.length === 0) return null;
  const { confirmLabel, ...texts } = describeOffer(trips);
  return (
    <Banner
      {...texts}
      tone="violet"
      icon="car-outline"
      action={{ label: confirmLabel, onPress: cancel.run }}
    />
  );
}

/** The same offer as a question, for an action that closes its screen. Without bookings it asks nothing. */
export function useOfferBookingCancellation(): (scope: BookingScope) => Promise<void> {
  const { t } = useTranslation();
  const { database, device, userId } = useSession();
  const confirm = useConfirm();
  const { describeOffer, cancelTrips } = useCancellation();
  return async (scope) => {
    const now = device.getNow();
    const trips = selectTrips(
      await listTrips(database, { status: 'booked', startsFrom: now }),
      scope,
      userId,
      now,
    );
    if (trips.length === 0) return;
    if (await confirm({ ...describeOffer(trips), cancelLabel: t('fleet.booking.keep') }))
      await cancelTrips(trips);
  };
}
