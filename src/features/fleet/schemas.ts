import type { TFunction } from 'i18next';
import { z } from 'zod';

import { getOdometerErrorCode, parseKilometres, type OdometerBounds } from './odometer';
import { EQUIPMENT } from './vehicle-rules';

const emptyToUndefined = (text: string) => text.trim() || undefined;

export function createReturnSchema(t: TFunction, bounds: OdometerBounds) {
  return z
    .object({
      odometerKm: z
        .string()
        .transform(parseKilometres)
        .pipe(z.number(t('fleet.return.wholeNumber')))
        .superRefine((odometerKm, context) => {
          const code = getOdometerErrorCode(odometerKm, bounds);
          if (code) context.addIssue(t(`errors.${code}`));
        }),
      hasDamage: z.boolean(),
      damageNote: z.string().trim(),
    })
    .refine(({ hasDamage, damageNote }) => !hasDamage || damageNote, {
      path: ['damageNote'],
      error: t('common.required'),
    });
}

export function createVehicleSchema(t: TFunction) {
  const requiredText = z.string().trim().min(1, t('common.required'));
  return z.object({
    label: requiredText,
    plate: requiredText,
    seats: z
      .string()
      .trim()
      .regex(/^[1-9]\d?$/, t('fleet.vehicle.seatsRange'))
      .transform(Number),
    location: z.string().transform(emptyToUndefined),
    equipment: z.array(z.enum(EQUIPMENT)),
    nextInspectionOn: z.string().transform(emptyToUndefined),
    initialOdometerKm: z
      .string()
      .refine((text) => !text.trim() || parseKilometres(text) !== undefined, t('fleet.return.wholeNumber'))
      .transform(parseKilometres),
    active: z.boolean(),
  });
}
