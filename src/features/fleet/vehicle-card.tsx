import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/button';
import { joinClasses } from '@/components/class-names';
import { IconTile } from '@/components/icon';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { joinParts } from '@/i18n/format';
import { getDay } from '@/lib/dates';
import { useAccount } from '@/session/session-context';

import { isFree, type Availability } from './availability';
import type { Slot } from './slot';
import { Timeline, TimelineTicks } from './timeline';
import { getSlotScale } from './timeline-scale';
import { useBookingTexts } from './use-booking-texts';
import { describeVehicle, getVehicleName } from './vehicle-text';

interface VehicleCardProps {
  availability: Availability;
  slot: Slot;
  isSelected: boolean;
  onSelect(): void;
}

export function VehicleCard({ availability, slot, isSelected, onSelect }: VehicleCardProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { timeZone } = useAccount();
  const { describeHolder, formatStart } = useBookingTexts();
  const { vehicle, bookings, conflicts, freeSlot } = availability;
  const scale = getSlotScale(slot, timeZone);
  const day = getDay(slot.start, timeZone);
  const isAvailable = isFree(availability);
  const isFreeThatDay = getDay(freeSlot.start, timeZone) === day;
  const showsFreeSlot = isSelected && isFreeThatDay;
  const freeTime = formatStart(freeSlot, slot);
  const takenLabel = isFreeThatDay ? t('fleet.find.freeAt', { time: freeTime }) : t('fleet.find.taken');

  return (
    <View>
      <Pressable
        role="button"
        aria-selected={isSelected}
        onPress={() => onSelect()}
        className={joinClasses(
          'gap-2.5 rounded-card bg-surface active:opacity-70',
          isSelected ? 'border-2 border-primary p-[13px]' : 'border border-border p-3.5',
        )}
      >
        <View className="flex-row items-start gap-3">
          <IconTile icon="car-outline" tone={isAvailable ? 'violet' : 'neutral'} />
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text weight="bold">{getVehicleName(vehicle)}</Text>
              <Pill
                tone={isAvailable ? 'primary' : 'neutral'}
                label={isAvailable ? t('fleet.find.available') : takenLabel}
              />
            </View>
            <Text variant="caption" color="foreground-muted">
              {joinParts(describeVehicle(t, vehicle), vehicle.location)}
            </Text>
          </View>
        </View>
        {!isAvailable && (
          <Text variant="caption">
            {conflicts.map(describeHolder).join('\n')}
            {!isFreeThatDay && `\n${t('fleet.find.nextFree', { time: freeTime })}`}
          </Text>
        )}
        <View className="gap-0.5 pr-10">
          <Timeline
            scale={scale}
            bookings={bookings}
            slot={showsFreeSlot ? freeSlot : slot}
            isSelected={showsFreeSlot}
          />
          <TimelineTicks scale={scale} />
        </View>
      </Pressable>
      <IconButton
        variant="ghost"
        icon="calendar-outline"
        label={t('fleet.find.showWeek', { vehicle: vehicle.label })}
        onPress={() => navigate('Vehicle', { id: vehicle.id, day })}
        className="absolute bottom-3 right-1.5"
      />
    </View>
  );
}
