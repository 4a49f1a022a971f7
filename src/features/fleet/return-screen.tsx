import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useEditedRecord } from '@/session/edited-record';
import { useRecord, useRecords } from '@/session/queries';

import { getOdometerBounds } from './odometer';
import { ReturnForm } from './return-form';

export function ReturnScreen({ route }: { route: { params: { id: string } } }) {
  const { t } = useTranslation();
  const query = useEditedRecord('vehicle_booking', route.params.id);
  const trip = query.data?.record;
  const vehicle = useRecord('vehicle', trip?.vehicleId).data;
  const bookingsQuery = useRecords(
    'vehicle_booking',
    { parentId: trip?.vehicleId, status: 'booked' },
    !!trip,
  );
  if (!trip || !vehicle || !bookingsQuery.data) {
    return (
      <Screen title={t('fleet.return.title')} leading="close">
        <QueryFallback query={trip ? bookingsQuery : query} />
      </Screen>
    );
  }
  // Only a rejected return is replaced. Any other rejected change stays on the Sync screen.
  const isRejected = !!query.data?.isRejected && !!trip.returnedAt;
  return (
    <ReturnForm
      trip={trip}
      vehicle={vehicle}
      bounds={getOdometerBounds(vehicle, bookingsQuery.data, trip)}
      isRejected={isRejected}
    />
  );
}
