import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Vehicle, VehicleBooking } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { ListGroup } from '@/components/card';
import { useConfirm } from '@/components/confirm';
import { IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { Screen } from '@/components/screen';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import { FormTextField } from '@/components/text-field';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { useNow } from '@/device/device-context';
import { queueUploads } from '@/features/files/mutations';
import type { PreparedFile } from '@/features/files/prepare-file';
import { joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { useSession } from '@/session/session-context';

import { isOpenBooking } from './booking-state';
import { DamagePhotos } from './damage-photos';
import { returnBooking } from './mutations';
import { parseKilometres, type OdometerBounds } from './odometer';
import { createReturnSchema } from './schemas';
import { useBookingTexts } from './use-booking-texts';
import { getVehicleName } from './vehicle-text';

/** A longer trip is more likely a typing error, so the form asks. */
const USUAL_MAX_DISTANCE_KM = 500;

interface ReturnFormProps {
  trip: VehicleBooking;
  vehicle: Vehicle;
  bounds: OdometerBounds;
  isRejected: boolean;
}

export function ReturnForm({ trip: initialTrip, vehicle, bounds, isRejected }: ReturnFormProps) {
  const { t } = useTranslation();
  const session = useSession();
  const format = useFormat();
  const now = useNow();
  const confirm = useConfirm();
  const showToast = useToast();
  const { formatKm } = useBookingTexts();
  const [trip] = useState(initialTrip);
  const [photos, setPhotos] = useState<PreparedFile[]>([]);
  const schema = createReturnSchema(t, bounds);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      odometerKm: String(trip.odometerKm ?? ''),
      hasDamage: !!trip.damageNote,
      damageNote: trip.damageNote ?? '',
    },
  });
  const closeEditor = useDiscardGuard(formState.isDirty || photos.length > 0);
  const [odometerText, hasDamage] = useWatch({ control, name: ['odometerKm', 'hasDamage'] });
  const { previousKm } = bounds;
  const typedKm = parseKilometres(odometerText);
  const distanceKm = typedKm !== undefined && previousKm !== undefined ? typedKm - previousKm : -1;
  const isCorrection = !!trip.returnedAt && !isRejected;
  const title = t(isCorrection ? 'fleet.return.correct' : 'fleet.return.title');

  const save = useAction(
    async ({ odometerKm, damageNote }: z.output<typeof schema>) => {
      const question = {
        title: t('fleet.return.longDistanceTitle', { distance: formatKm(distanceKm) }),
        confirmLabel: t('fleet.return.longDistanceConfirm'),
      };
      if (distanceKm > USUAL_MAX_DISTANCE_KM && !(await confirm(question))) return;
      await returnBooking(session, trip, { odometerKm, ...(hasDamage && { damageNote }) }, isRejected);
      if (hasDamage) await queueUploads(session, photos, { vehicleBookingId: trip.id });
      closeEditor();
      session.device.playHaptic('success');
      showToast({ message: t('fleet.return.returned') });
    },
    { showsErrorInPlace: true },
  );

  return (
    <Screen
      title={title}
      leading="close"
      toolbar={save.error && <ErrorBanner error={save.error} />}
      footer={
        <Button
          label={isCorrection ? t('common.save') : title}
          isLoading={save.isRunning}
          onPress={handleSubmit(save.run)}
          className="flex-1"
        />
      }
    >
      <ListGroup>
        <ListItem
          leading={<IconTile icon="car-outline" tone="violet" />}
          title={getVehicleName(vehicle)}
          subtitle={
            isOpenBooking(trip, now)
              ? t('fleet.return.freesRest')
              : format.formatDateTimeRange(trip.start, trip.end)
          }
        />
      </ListGroup>
      <FormTextField
        control={control}
        name="odometerKm"
        label={t('fleet.return.odometer')}
        icon="speedometer-outline"
        inputMode="numeric"
        maxLength={9}
        autoFocus={!isCorrection}
        trailing={<Text color="foreground-muted">km</Text>}
      />
      {previousKm !== undefined && (
        <Text variant="caption" color="foreground-muted" className="-mt-1.5">
          {joinParts(
            t('fleet.return.lastReading', { reading: formatKm(previousKm) }),
            distanceKm >= 0 && t('fleet.return.distance', { distance: formatKm(distanceKm) }),
          )}
        </Text>
      )}
      <ListGroup>
        <Controller
          control={control}
          name="hasDamage"
          render={({ field }) => (
            <SwitchRow
              label={t('fleet.return.reportDamage')}
              description={t('fleet.return.reportDamageHint')}
              value={field.value}
              onChange={field.onChange}
              isDisabled={isCorrection && !!trip.damageNote}
            />
          )}
        />
      </ListGroup>
      {hasDamage && (
        <>
          <FormTextField control={control} name="damageNote" label={t('fleet.return.damageNote')} multiline />
          <DamagePhotos photos={photos} onChange={setPhotos} />
        </>
      )}
    </Screen>
  );
}
