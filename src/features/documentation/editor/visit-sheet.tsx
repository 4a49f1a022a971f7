import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { ListGroup } from '@/components/card';
import { DateField, TimeField } from '@/components/date-time-field';
import { Sheet } from '@/components/sheet';
import { SwitchRow } from '@/components/switch-row';
import { AssignmentField } from '@/features/calendar/assignment-field';
import { useClientLookup } from '@/features/clients/queries';
import { getErrorText } from '@/i18n/error-text';
import { addMinutes } from '@/lib/dates';
import { useAccount } from '@/session/session-context';

import type { Draft } from '../rules/draft';
import { findVisitFormError, toVisitForm, toVisitTimes, type VisitForm } from '../rules/visit-times';

const DEFAULT_DURATION_MINUTES = 60;

interface VisitSheetProps {
  draft: Draft;
  onSubmit(values: Partial<Draft>): void;
  onClose(): void;
}

/** Edits the times and the assignment together, so that the draft never holds an end before its start. */
export function VisitSheet({ draft, onSubmit, onClose }: VisitSheetProps) {
  const { t } = useTranslation();
  const { timeZone } = useAccount();
  const client = useClientLookup()(draft.clientId);
  const [editedForm, setEditedForm] = useState<VisitForm>();
  const [assignmentId, setAssignmentId] = useState(draft.assignmentId);
  const form = editedForm ?? toVisitForm(draft, timeZone);
  const times = toVisitTimes(form, timeZone);
  const error = findVisitFormError(form, timeZone, draft.supersedesId ? undefined : client?.closedOn);
  const getError = (field: string) => (error?.field === field ? getErrorText(t, error) : undefined);
  const changeForm = (values: Partial<VisitForm>) => setEditedForm({ ...form, ...values });

  function toggleEnd(hasEnd: boolean) {
    const endedAt = hasEnd ? addMinutes(times.occurredAt, DEFAULT_DURATION_MINUTES).toISOString() : undefined;
    setEditedForm(toVisitForm({ ...times, endedAt }, timeZone));
  }

  function submitForm() {
    onClose();
    // Untouched times stay exact, also in the hour that a clock change repeats.
    onSubmit({ ...(editedForm && times), assignmentId });
  }

  return (
    <Sheet
      title={t('documentation.editor.dateAndTime')}
      onClose={onClose}
      footer={
        <Button
          label={t('documentation.editor.apply')}
          isDisabled={!!error}
          onPress={submitForm}
          className="flex-1"
        />
      }
    >
      <DateField
        label={t('documentation.editor.date')}
        value={form.day}
        error={getError('day')}
        onChange={(day) => changeForm({ day })}
      />
      <View className="flex-row gap-2.5">
        <TimeField
          label={t('documentation.editor.start')}
          value={form.start}
          error={getError('start')}
          onChange={(start) => changeForm({ start })}
          className="flex-1"
        />
        {!!form.end && (
          <TimeField
            label={t('documentation.editor.end')}
            value={form.end}
            error={getError('end')}
            onChange={(end) => changeForm({ end })}
            className="flex-1"
          />
        )}
      </View>
      <ListGroup>
        <SwitchRow label={t('documentation.editor.hasEnd')} value={!!form.end} onChange={toggleEnd} />
        {!!form.end && (form.endDayOffset > 0 || form.end <= form.start) && (
          <SwitchRow
            label={t('documentation.editor.endsNextDay')}
            value={form.endDayOffset > 0}
            onChange={(endsNextDay) => changeForm({ endDayOffset: endsNextDay ? 1 : 0 })}
          />
        )}
      </ListGroup>
      <AssignmentField
        clientId={draft.clientId}
        instant={times.occurredAt}
        value={assignmentId}
        onChange={setAssignmentId}
      />
    </Sheet>
  );
}
