import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Vehicle } from '@/api/schema';
import { Button, ButtonRow } from '@/components/button';
import { useConfirm } from '@/components/confirm';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import type { Cached } from '@/database/read-records';
import { useNow } from '@/device/device-context';
import { useRecord } from '@/session/queries';
import { useAccount, useSession } from '@/session/session-context';
import { useUserName } from '@/session/users';

import { BookingDetails } from './booking-details';
import { getBookingActions } from './booking-state';
import { ExtendSheet } from './extend-sheet';
import { cancelBookings } from './mutations';

export function BookingScreen({ route }: RouteProps<'VehicleBooking'>) {
  const { t } = useTranslation();
  const query = useRecord('vehicle_booking', route.params.id);
  const vehicleQuery = useRecord('vehicle', query.data?.vehicleId);
  if (query.data && vehicleQuery.data)
    return <LoadedBookingScreen booking={query.data} vehicle={vehicleQuery.data} />;
  return (
    <Screen title={t('fleet.booking.title')}>
      <QueryFallback query={query.data ? vehicleQuery : query} />
    </Screen>
  );
}

function LoadedBookingScreen({ booking, vehicle }: { booking: Cached<'vehicle_booking'>; vehicle: Vehicle }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [isExtending, setIsExtending] = useState(false);
  const { canCancel, canChange, canReturn, canRebook } = getBookingActions(booking, useAccount(), useNow());
  const { id, start, end, purpose, assignmentId, calendarItemId } = booking;
  const openReturn = () => navigate('VehicleReturn', { id });

  function renderPrimaryAction() {
    if (canReturn && !booking.returnedAt)
      return (
        <Button icon="key-outline" label={t('fleet.return.title')} onPress={openReturn} className="flex-1" />
      );
    if (!canRebook) return null;
    return (
      <Button
        label={t('fleet.booking.bookAnother')}
        onPress={() =>
          navigate('VehicleBookingEditor', { start, end, purpose, assignmentId, calendarItemId })
        }
        className="flex-1"
      />
    );
  }

  return (
    <Screen title={t('fleet.booking.title')} isRefreshable footer={renderPrimaryAction()}>
      <BookingDetails booking={booking} vehicle={vehicle} />
      {canChange && (
        <ButtonRow>
          <Button
            variant="outline"
            icon="create-outline"
            label={t('fleet.booking.change')}
            onPress={() => navigate('VehicleBookingEditor', { id })}
            className="flex-1"
          />
          {booking.kind === 'trip' && (
            <Button
              variant="outline"
              icon="time-outline"
              label={t('fleet.booking.extend')}
              onPress={() => setIsExtending(true)}
              className="flex-1"
            />
          )}
        </ButtonRow>
      )}
      {canReturn && !!booking.returnedAt && (
        <Button variant="outline" label={t('fleet.return.correct')} onPress={openReturn} />
      )}
      {canCancel && <CancelButton booking={booking} />}
      {isExtending && <ExtendSheet booking={booking} onClose={() => setIsExtending(false)} />}
    </Screen>
  );
}

function CancelButton({ booking }: { booking: Cached<'vehicle_booking'> }) {
  const { t } = useTranslation();
  const session = useSession();
  const confirm = useConfirm();
  const showToast = useToast();
  const driverName = useUserName()(booking.userId);
  const isTrip = booking.kind === 'trip';
  const label = t(isTrip ? 'fleet.booking.cancel' : 'fleet.booking.cancelBlock');
  const cancel = useAction(async () => {
    const isConfirmed = await confirm({
      title: t(isTrip ? 'fleet.booking.cancelTitle' : 'fleet.booking.cancelBlockTitle'),
      message:
        isTrip && booking.userId !== session.userId
          ? t('fleet.booking.cancelOtherMessage', { name: driverName })
          : t('fleet.booking.cancelMessage'),
      confirmLabel: label,
      cancelLabel: t('fleet.booking.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await cancelBookings(session, [booking]);
    showToast({ message: t('fleet.booking.cancelled', { count: 1 }) });
  });
  return <Button variant="danger" label={label} onPress={cancel.run} />;
}
