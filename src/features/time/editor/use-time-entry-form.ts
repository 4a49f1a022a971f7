import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCacheQuery } from '@/session/queries';
import { useAccount, useSession } from '@/session/session-context';

import { readRuleContext } from '../reads';
import type { Stopped } from '../rules/duration';
import { findViolationAfterSplit } from '../rules/validation';
import { suggestCorrection, type Correction } from './correction';
import {
  applyFormValues,
  createFormSchema,
  findMissingClockTime,
  getFormValues,
  type FormValues,
} from './form-values';

function useRuleContext({ id, clientId, start, end }: Stopped) {
  const session = useSession();
  return useCacheQuery({
    key: ['timeRuleContext', id, clientId, start, end],
    topics: ['time_entry', 'month_statement', 'client'],
    read: () => readRuleContext(session, { id, clientId, start, end }),
    keepsPreviousData: true,
  });
}

/** The form's values, the entry that they describe, and the first rule that this entry violates. */
export function useTimeEntryForm(original: Stopped) {
  const { t } = useTranslation();
  const { timeZone } = useAccount();
  const form = useForm<FormValues>({
    resolver: zodResolver(createFormSchema(t)),
    defaultValues: getFormValues(original, timeZone),
  });
  const values = useWatch({ control: form.control }) as FormValues;
  const entry = applyFormValues(original, values, timeZone);
  const { data: context, isPlaceholderData } = useRuleContext(entry);
  const missingClockTime = findMissingClockTime(values, timeZone);
  const violation = context && !missingClockTime ? findViolationAfterSplit(entry, context) : null;

  function setValues(changes: Partial<FormValues>) {
    for (const name of Object.keys(changes) as (keyof FormValues)[]) {
      form.setValue(name, changes[name], { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
    }
  }

  function applyCorrection({ start, end }: Correction) {
    const { day, startTime, endDayOffset, endTime } = getFormValues({ ...entry, start, end }, timeZone);
    setValues({ day, startTime, endDayOffset, endTime });
  }

  return {
    form,
    values,
    setValues,
    entry,
    missingClockTime,
    violation,
    correction: violation && context ? suggestCorrection(entry, violation, context) : null,
    applyCorrection,
    isValid: !!context && !isPlaceholderData && !missingClockTime && !violation,
  };
}

export type TimeEntryForm = ReturnType<typeof useTimeEntryForm>;
