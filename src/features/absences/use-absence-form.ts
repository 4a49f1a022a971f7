import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Absence } from '@/api/schema';
import { useDevice } from '@/device/device-context';
import { useAccount } from '@/session/session-context';

import { createAbsence } from './mutations';

function createSchema(datesRequiredMessage: string) {
  return z.object({
    kind: z.enum(['vacation', 'sick', 'other']),
    dates: z
      .object({ startDate: z.string(), endDate: z.string() })
      .nullable()
      .refine((dates): boolean => dates !== null, datesRequiredMessage),
    period: z.enum(['fullDay', 'morning', 'afternoon']),
    note: z.string(),
    coverRecipientId: z.string().nullable(),
    handoverNote: z.string(),
  });
}

export type AbsenceFormValues = z.infer<ReturnType<typeof createSchema>>;

/** Prefills a new absence. */
export type AbsencePreset = Partial<Pick<Absence, 'kind' | 'startDate'>>;

function getDefaultValues(source: Partial<Absence>): AbsenceFormValues {
  const { startDate, endDate } = source;
  return {
    kind: source.kind ?? 'vacation',
    dates: startDate ? { startDate, endDate: endDate ?? startDate } : null,
    period: source.halfDayPeriod ?? 'fullDay',
    note: source.note ?? '',
    coverRecipientId: source.coverRecipientId ?? null,
    handoverNote: source.handoverNote ?? '',
  };
}

/** `draft` is the absence that saving would store, or undefined while no day is chosen. */
export function useAbsenceForm(edited: Absence | null, preset: AbsencePreset) {
  const { t } = useTranslation();
  const device = useDevice();
  const signedInUserId = useAccount().user.id;
  const [id] = useState(() => edited?.id ?? device.generateId());
  const userId = edited?.userId ?? signedInUserId;
  const form = useForm<AbsenceFormValues>({
    resolver: zodResolver(createSchema(t('absences.editor.datesRequired'))),
    defaultValues: getDefaultValues(edited ?? preset),
  });
  const [kind, dates, period, note, coverRecipientId, handoverNote] = useWatch({
    control: form.control,
    name: ['kind', 'dates', 'period', 'note', 'coverRecipientId', 'handoverNote'],
  });

  const values = dates && {
    kind,
    ...dates,
    halfDayPeriod: period !== 'fullDay' && dates.startDate === dates.endDate ? period : undefined,
    note: note.trim() || undefined,
    coverRecipientId: coverRecipientId ?? undefined,
    handoverNote: handoverNote.trim() || undefined,
  };
  const isStored = !!edited && edited.revision > 0;
  const draft = values
    ? isStored
      ? { ...edited, ...values }
      : createAbsence(id, userId, values)
    : undefined;
  return { form, id, userId, kind, draft };
}
