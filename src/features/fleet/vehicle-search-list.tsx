import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { CardList } from '@/components/card-list';
import { EmptyState } from '@/components/empty-state';
import { QueryFallback } from '@/components/query-state';

import { isFree, type Availability } from './availability';
import { EmptyFleet } from './empty-fleet';
import type { Slot } from './slot';
import { SlotFields } from './slot-fields';
import { useBookingTexts } from './use-booking-texts';
import type { VehicleSearch } from './use-vehicle-search';
import { VehicleCard } from './vehicle-card';
import { VehicleFilterChips } from './vehicle-filter-chips';

export function VehicleSearchList({ search }: { search: VehicleSearch }) {
  const { t } = useTranslation();
  const { slot, slotErrorCode, vehicles } = search;
  const hasVehicles = vehicles.length > 0;
  const noMatchState = (
    <EmptyState
      isCompact
      icon="options-outline"
      title={t('fleet.find.noMatchTitle')}
      message={t('fleet.find.noMatchMessage')}
      action={{ label: t('fleet.find.clearFilters'), onPress: () => search.setFilter({ equipment: [] }) }}
    />
  );
  return (
    <CardList
      layout="separate"
      sections={[{ key: 'vehicles', items: search.results }]}
      header={
        hasVehicles && (
          <>
            <SlotFields
              slot={slot}
              onChange={search.setSlot}
              error={slotErrorCode ? t(`errors.${slotErrorCode}`) : undefined}
            />
            <VehicleFilterChips vehicles={vehicles} filter={search.filter} onChange={search.setFilter} />
          </>
        )
      }
      renderItem={(availability) => (
        <VehicleCard
          availability={availability}
          slot={slot}
          isSelected={availability.id === search.selected?.id}
          onSelect={() => search.setSelectedId(availability.id)}
        />
      )}
      empty={
        slotErrorCode ? undefined : (
          <QueryFallback query={search.query}>{hasVehicles ? noMatchState : <EmptyFleet />}</QueryFallback>
        )
      }
    />
  );
}

/** For a taken vehicle it offers the next free slot. */
export function BookSelectedButton({ selected, slot }: { selected: Availability; slot: Slot }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatStart } = useBookingTexts();
  const names = { vehicle: selected.vehicle.label, time: formatStart(selected.freeSlot, slot) };
  return (
    <Button
      label={isFree(selected) ? t('fleet.find.book', names) : t('fleet.find.bookFrom', names)}
      onPress={() => navigate('VehicleBookingEditor', { vehicleId: selected.id, ...selected.freeSlot })}
      className="flex-1"
    />
  );
}
