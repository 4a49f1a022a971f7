import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { CardList } from '@/components/card-list';
import { IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { PendingMark } from '@/components/pill';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { SectionHeader } from '@/components/section-header';
import type { Cached } from '@/database/read-records';
import { joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';

import { EmptyFleet } from './empty-fleet';
import { useVehicles } from './queries';
import { useBookingTexts } from './use-booking-texts';
import { getVehicleWarning } from './vehicle-rules';
import { getVehicleName } from './vehicle-text';
import { VehicleWarningPill } from './vehicle-warning-pill';

export function VehiclesScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const query = useVehicles();
  const vehicles = query.data ?? [];
  return (
    <Screen
      title={t('fleet.vehicle.manage')}
      layout="fill"
      footer={
        vehicles.length > 0 && (
          <Button
            icon="add"
            label={t('fleet.vehicle.add')}
            onPress={() => navigate('VehicleEditor')}
            className="flex-1"
          />
        )
      }
    >
      <CardList
        sections={[
          { key: 'active', items: vehicles.filter((vehicle) => vehicle.active) },
          {
            key: 'retired',
            header: <SectionHeader title={t('fleet.vehicle.retired')} />,
            items: vehicles.filter((vehicle) => !vehicle.active),
          },
        ]}
        renderItem={(vehicle) => <VehicleRow vehicle={vehicle} />}
        empty={
          <QueryFallback query={query}>
            <EmptyFleet />
          </QueryFallback>
        }
      />
    </Screen>
  );
}

function VehicleRow({ vehicle }: { vehicle: Cached<'vehicle'> }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const { formatKm } = useBookingTexts();
  const { active, odometerKm, nextInspectionOn } = vehicle;
  return (
    <ListItem
      leading={<IconTile icon="car-outline" tone={active ? 'violet' : 'neutral'} />}
      title={getVehicleName(vehicle)}
      subtitle={joinParts(
        odometerKm !== undefined && formatKm(odometerKm),
        active &&
          nextInspectionOn &&
          t('fleet.vehicle.inspectionOn', { date: format.formatDay(nextInspectionOn, 'numeric') }),
      )}
      trailing={vehicle.isPending && <PendingMark />}
      onPress={() => navigate('Vehicle', { id: vehicle.id })}
    >
      {active && getVehicleWarning(vehicle, format.today) && (
        <View className="mt-1.5 items-start">
          <VehicleWarningPill vehicle={vehicle} />
        </View>
      )}
    </ListItem>
  );
}
