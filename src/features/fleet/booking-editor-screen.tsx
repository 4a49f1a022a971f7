import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { VehicleBooking } from '@/api/schema';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { useDevice } from '@/device/device-context';
import { useEditedRecord } from '@/session/edited-record';
import { useAccount } from '@/session/session-context';

import { BookingForm } from './booking-form';
import { ReturnScreen } from './return-screen';
import { getDefaultSlot } from './slot';

export function BookingEditorScreen({ route }: RouteProps<'VehicleBookingEditor'>) {
  const { t } = useTranslation();
  const device = useDevice();
  const { user, timeZone } = useAccount();
  const { id, hasTravelTime, ...prefill } = route.params ?? {};
  const query = useEditedRecord('vehicle_booking', id);
  const [newBooking] = useState<VehicleBooking>(() => ({
    id: device.generateId(),
    vehicleId: '',
    userId: user.id,
    kind: 'trip',
    status: 'booked',
    revision: 0,
    ...getDefaultSlot(device.getNow(), timeZone),
    ...prefill,
  }));

  if (!id) return <BookingForm booking={newBooking} isNew hasTravelTime={hasTravelTime} />;
  // The Sync screen opens this route for a rejected return too.
  if (query.data?.record?.returnedAt) return <ReturnScreen route={{ params: { id } }} />;
  if (query.data?.record)
    return <BookingForm booking={query.data.record} isRejected={query.data.isRejected} />;
  return (
    <Screen title={t('fleet.editor.editTrip')} leading="close">
      <QueryFallback query={query} />
    </Screen>
  );
}
