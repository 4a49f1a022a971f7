import { useTranslation } from 'react-i18next';

import type { VehicleBooking } from '@/api/schema';
import { Banner, ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Chip, ChipRow } from '@/components/chip';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { FormTextField } from '@/components/text-field';
import { useNow } from '@/device/device-context';
import { getEpochMs } from '@/lib/dates';
import { useIsOnline } from '@/session/session-context';

import { isFree } from './availability';
import { AffectedBookings, BookingConflict } from './booking-conflict';
import { EmptyFleet } from './empty-fleet';
import { TRAVEL_MINUTES } from './slot';
import { SlotFields } from './slot-fields';
import { useBookingForm } from './use-booking-form';
import { VehicleField } from './vehicle-field';

const SUGGESTED_PURPOSES = ['homeVisit', 'appointment', 'outing'] as const;

interface BookingFormProps {
  booking: VehicleBooking;
  isNew?: boolean;
  isRejected?: boolean;
  hasTravelTime?: boolean;
}

export function BookingForm({ booking, isNew, isRejected = false, hasTravelTime }: BookingFormProps) {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useIsOnline();
  const editor = useBookingForm(booking, isRejected);
  const { form, slot, slotErrorCode, availabilities, selected, save } = editor;
  const isTrip = booking.kind === 'trip';
  const title = t(
    isTrip ? (isNew ? 'fleet.editor.newTrip' : 'fleet.editor.editTrip') : 'fleet.editor.maintenance',
  );
  const hasConflict = !!selected && !slotErrorCode && !isFree(selected);

  function getSlotHint() {
    if (getEpochMs(slot.end) <= now.getTime()) return t('fleet.slot.isPast');
    const isPrefilled = slot.start === booking.start && slot.end === booking.end;
    return hasTravelTime && isPrefilled
      ? t('fleet.editor.travelTimeHint', { minutes: TRAVEL_MINUTES })
      : undefined;
  }

  if (availabilities.length === 0) {
    return (
      <Screen title={title} leading="close">
        <QueryFallback query={editor.query}>
          <EmptyFleet />
        </QueryFallback>
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      leading="close"
      toolbar={save.error && <ErrorBanner error={save.error} />}
      footer={
        <Button
          label={
            isNew && selected
              ? t(isTrip ? 'fleet.find.book' : 'fleet.editor.block', { vehicle: selected.vehicle.label })
              : t('common.save')
          }
          isDisabled={!selected || !!slotErrorCode}
          isLoading={save.isRunning}
          onPress={editor.submit}
          className="flex-1"
        />
      }
    >
      {!isOnline && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          title={t('fleet.editor.offlineTitle')}
          message={t('fleet.editor.offlineMessage')}
        />
      )}
      <SlotFields
        slot={slot}
        onChange={editor.changeSlot}
        error={slotErrorCode ? t(`errors.${slotErrorCode}`) : undefined}
        hint={getSlotHint()}
      />
      <VehicleField
        availabilities={availabilities}
        selected={selected}
        slot={isTrip && !slotErrorCode ? slot : undefined}
        onChange={editor.changeVehicle}
      />
      {hasConflict &&
        (isTrip ? (
          <BookingConflict
            selected={selected}
            availabilities={availabilities}
            onSelectSlot={editor.changeSlot}
            onSelectVehicle={editor.changeVehicle}
          />
        ) : (
          <AffectedBookings bookings={selected.conflicts} />
        ))}
      <FormTextField
        control={form.control}
        name="purpose"
        label={t(isTrip ? 'fleet.editor.purpose' : 'fleet.editor.reason')}
        hint={isTrip ? t('fleet.editor.purposeHint') : undefined}
      />
      {isTrip && !booking.purpose && (
        <ChipRow>
          {SUGGESTED_PURPOSES.map((key) => t(`fleet.editor.purposes.${key}`)).map((purpose) => (
            <Chip
              key={purpose}
              label={purpose}
              onPress={() => form.setValue('purpose', purpose, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </ChipRow>
      )}
    </Screen>
  );
}
