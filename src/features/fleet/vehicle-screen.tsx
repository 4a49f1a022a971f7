import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Vehicle } from '@/api/schema';
import { Button, IconButton } from '@/components/button';
import { Card, ListGroup } from '@/components/card';
import { Icon, IconTile, type IconName } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { useRecord } from '@/session/queries';
import { useAccount, useSession } from '@/session/session-context';

import { getDefaultSlot } from './slot';
import { useBookingTexts } from './use-booking-texts';
import { describeVehicle, getVehicleName } from './vehicle-text';
import { VehicleWarningPill } from './vehicle-warning-pill';
import { VehicleWeek } from './vehicle-week';

export function VehicleScreen({ route }: RouteProps<'Vehicle'>) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { device } = useSession();
  const { isCoordinator, timeZone } = useAccount();
  const { today } = useFormat();
  const { id } = route.params;
  const [day, setDay] = useState(route.params.day ?? today);
  const query = useRecord('vehicle', id);
  const vehicle = query.data;

  function openBookingEditor(kind: 'trip' | 'maintenance') {
    navigate('VehicleBookingEditor', {
      kind,
      vehicleId: id,
      ...getDefaultSlot(device.getNow(), timeZone, day),
    });
  }

  if (!vehicle) {
    return (
      <Screen title={t('fleet.editor.vehicle')}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      title={getVehicleName(vehicle)}
      isRefreshable
      actions={
        isCoordinator && (
          <IconButton
            icon="create-outline"
            label={t('fleet.vehicle.edit')}
            onPress={() => navigate('VehicleEditor', { id })}
          />
        )
      }
      footer={
        vehicle.active && (
          <Button
            label={t('fleet.find.book', { vehicle: vehicle.label })}
            onPress={() => openBookingEditor('trip')}
            className="flex-1"
          />
        )
      }
    >
      <VehicleFacts vehicle={vehicle} />
      {isCoordinator && (
        <ListGroup>
          {vehicle.active && (
            <ListItem
              leading={<IconTile icon="construct-outline" tone="warning" size={34} />}
              title={t('fleet.editor.maintenance')}
              onPress={() => openBookingEditor('maintenance')}
            />
          )}
          <ListItem
            leading={<IconTile icon="speedometer-outline" tone="info" size={34} />}
            title={t('fleet.trips.title')}
            onPress={() => navigate('TripLog', { vehicleId: id })}
          />
        </ListGroup>
      )}
      <VehicleWeek vehicleId={id} selectedDay={day} onSelectDay={setDay} />
    </Screen>
  );
}

function VehicleFacts({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { formatKm } = useBookingTexts();
  const { location, odometerKm, nextInspectionOn } = vehicle;
  return (
    <Card className="items-start gap-2">
      <Fact icon="people-outline" text={describeVehicle(t, vehicle)} />
      {!!location && <Fact icon="location-outline" text={location} />}
      {odometerKm !== undefined && <Fact icon="speedometer-outline" text={formatKm(odometerKm)} />}
      {!!nextInspectionOn && (
        <Fact
          icon="shield-checkmark-outline"
          text={t('fleet.vehicle.inspectionOn', { date: format.formatDay(nextInspectionOn, 'numeric') })}
        />
      )}
      <VehicleWarningPill vehicle={vehicle} />
    </Card>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row gap-2.5 self-stretch">
      <Icon name={icon} size={19} color="foreground-muted" />
      <Text className="flex-1">{text}</Text>
    </View>
  );
}
