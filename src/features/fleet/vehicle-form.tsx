import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Vehicle } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { ListGroup } from '@/components/card';
import { useConfirm } from '@/components/confirm';
import { Screen } from '@/components/screen';
import { SwitchRow } from '@/components/switch-row';
import { FormTextField } from '@/components/text-field';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { useSession } from '@/session/session-context';

import { saveVehicle } from './mutations';
import { createVehicleSchema } from './schemas';
import { EquipmentField, InspectionField } from './vehicle-form-fields';

const MAX_NAME_LENGTH = 200;

interface VehicleFormProps {
  vehicle: Vehicle;
  isNew?: boolean;
  isRejected?: boolean;
}

export function VehicleForm({ vehicle: initialVehicle, isNew, isRejected = false }: VehicleFormProps) {
  const { t } = useTranslation();
  const session = useSession();
  const confirm = useConfirm();
  const showToast = useToast();
  const [vehicle] = useState(initialVehicle);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createVehicleSchema(t)),
    defaultValues: {
      label: vehicle.label,
      plate: vehicle.plate,
      seats: String(vehicle.seats),
      location: vehicle.location ?? '',
      equipment: vehicle.equipment,
      nextInspectionOn: vehicle.nextInspectionOn ?? '',
      initialOdometerKm: String(vehicle.initialOdometerKm ?? ''),
      active: vehicle.active,
    },
  });
  const closeEditor = useDiscardGuard(formState.isDirty);
  const save = useAction(
    async (changed: Vehicle) => {
      const question = {
        title: t('fleet.vehicle.retireTitle', { vehicle: changed.label }),
        message: t('fleet.vehicle.retireMessage'),
        confirmLabel: t('fleet.vehicle.retire'),
        isDestructive: true,
      };
      if (vehicle.active && !changed.active && !(await confirm(question))) return;
      await saveVehicle(session, changed, isRejected);
      closeEditor();
      showToast({ message: t('fleet.vehicle.saved') });
    },
    { showsErrorInPlace: true },
  );

  return (
    <Screen
      title={t(isNew ? 'fleet.vehicle.add' : 'fleet.vehicle.edit')}
      leading="close"
      toolbar={save.error && <ErrorBanner error={save.error} />}
      footer={
        <Button
          label={t('common.save')}
          isLoading={save.isRunning}
          onPress={handleSubmit((values) => save.run({ ...vehicle, ...values }))}
          className="flex-1"
        />
      }
    >
      <FormTextField
        control={control}
        name="label"
        label={t('fleet.vehicle.label')}
        maxLength={MAX_NAME_LENGTH}
      />
      <View className="flex-row gap-2.5">
        <FormTextField
          control={control}
          name="plate"
          label={t('fleet.vehicle.plate')}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_NAME_LENGTH}
          className="flex-[2]"
        />
        <FormTextField
          control={control}
          name="seats"
          label={t('fleet.vehicle.seats')}
          inputMode="numeric"
          className="flex-1"
        />
      </View>
      <FormTextField
        control={control}
        name="location"
        label={t('fleet.vehicle.location')}
        icon="location-outline"
        placeholder={t('common.optional')}
      />
      <Controller
        control={control}
        name="equipment"
        render={({ field }) => <EquipmentField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="nextInspectionOn"
        render={({ field }) => <InspectionField value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="initialOdometerKm"
        label={t('fleet.vehicle.initialOdometer')}
        icon="speedometer-outline"
        inputMode="numeric"
        placeholder={t('common.optional')}
      />
      {!isNew && (
        <ListGroup>
          <Controller
            control={control}
            name="active"
            render={({ field }) => (
              <SwitchRow
                label={t('fleet.vehicle.inService')}
                description={t('fleet.vehicle.inServiceHint')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </ListGroup>
      )}
    </Screen>
  );
}
