import { useTranslation } from 'react-i18next';

import type { Vehicle } from '@/api/schema';
import { Pill } from '@/components/pill';
import { useFormat } from '@/i18n/use-format';

import { getVehicleWarning } from './vehicle-rules';

const tonesByWarning = {
  retired: 'neutral',
  inspectionOverdue: 'danger',
  inspectionSoon: 'warning',
} as const;

/** Renders nothing for a vehicle in service whose inspection is not near. */
export function VehicleWarningPill({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const warning = getVehicleWarning(vehicle, useFormat().today);
  return warning && <Pill tone={tonesByWarning[warning]} label={t(`fleet.vehicle.${warning}`)} />;
}
