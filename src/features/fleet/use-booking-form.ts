import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ApiError } from '@/api/errors';
import type { VehicleBooking } from '@/api/schema';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { useAccount, useIsOnline, useSession } from '@/session/session-context';

import { isFree, listAvailabilities, type Availability } from './availability';
import { saveBooking } from './mutations';
import { useVehicleSchedules } from './queries';
import { getSlotErrorCode, type Slot } from './slot';
import { getEarliestScaleStart } from './timeline-scale';

/** A booking with an empty `vehicleId` takes the first free vehicle until the user chooses one. */
export function useBookingForm(initialBooking: VehicleBooking, isRejected: boolean) {
  const { t } = useTranslation();
  const session = useSession();
  const { timeZone } = useAccount();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [booking] = useState(initialBooking);
  const isTrip = booking.kind === 'trip';
  const form = useForm({
    resolver: zodResolver(
      z.object({
        vehicleId: z.string(),
        slot: z.object({ start: z.string(), end: z.string() }),
        purpose: z.string().trim().min(1, t('common.required')),
      }),
    ),
    defaultValues: {
      vehicleId: booking.vehicleId,
      slot: { start: booking.start, end: booking.end },
      purpose: booking.purpose ?? '',
    },
  });
  const closeEditor = useDiscardGuard(form.formState.isDirty);
  const [slot, vehicleId] = useWatch({ control: form.control, name: ['slot', 'vehicleId'] });
  const query = useVehicleSchedules(getEarliestScaleStart(slot, timeZone));
  const availabilities = listAvailabilities(query.data ?? [], slot, booking.id);
  const selected = vehicleId ? availabilities.find(({ id }) => id === vehicleId) : availabilities[0];
  const slotErrorCode = getSlotErrorCode(slot, timeZone, isTrip);

  const save = useAction(
    async ({ purpose, availability }: { purpose: string; availability: Availability }) => {
      // After a refusal, the form must not move on to the next free vehicle by itself.
      form.setValue('vehicleId', availability.id);
      // Online the server decides, since the cache can lag behind a cancellation.
      if (!isOnline && isTrip && !isFree(availability))
        throw new ApiError({
          status: 409,
          code: 'vehicle_unavailable',
          detail: 'the cache holds an overlapping booking',
        });
      const changed = { ...booking, ...slot, vehicleId: availability.id, purpose, status: 'booked' } as const;
      const result = await saveBooking(session, changed, isRejected);
      closeEditor();
      session.device.playHaptic('success');
      const confirmation = t(isTrip ? 'fleet.editor.booked' : 'fleet.editor.blocked', {
        vehicle: availability.vehicle.label,
      });
      showToast({ message: result === 'confirmed' ? confirmation : t('fleet.editor.queued') });
    },
    { showsErrorInPlace: true },
  );

  return {
    form,
    query,
    slot,
    slotErrorCode,
    availabilities,
    selected,
    save,
    submit: form.handleSubmit(({ purpose }) => selected && save.run({ purpose, availability: selected })),
    changeSlot(changedSlot: Slot) {
      save.resetError();
      form.setValue('slot', changedSlot, { shouldDirty: true });
    },
    changeVehicle(id: string) {
      save.resetError();
      form.setValue('vehicleId', id, { shouldDirty: true });
    },
  };
}
