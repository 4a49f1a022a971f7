import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { useDevice } from '@/device/device-context';
import { useEditedRecord } from '@/session/edited-record';
import { useAccount } from '@/session/session-context';

import { VehicleForm } from './vehicle-form';

const DEFAULT_SEAT_COUNT = 5;

export function VehicleEditorScreen({ route }: RouteProps<'VehicleEditor'>) {
  const { t } = useTranslation();
  const id = route.params?.id;
  const orgId = useAccount().organisation.id;
  const [newId] = useState(useDevice().generateId);
  const query = useEditedRecord('vehicle', id);
  if (!id) {
    const vehicle = {
      id: newId,
      orgId,
      label: '',
      plate: '',
      seats: DEFAULT_SEAT_COUNT,
      active: true,
      equipment: [],
      revision: 0,
    };
    return <VehicleForm vehicle={vehicle} isNew />;
  }
  if (query.data?.record)
    return <VehicleForm vehicle={query.data.record} isRejected={query.data.isRejected} />;
  return (
    <Screen title={t('fleet.vehicle.edit')} leading="close">
      <QueryFallback query={query} />
    </Screen>
  );
}
