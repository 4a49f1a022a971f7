import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/segmented-control';
import { SelectField } from '@/components/select-field';
import { FormTextField } from '@/components/text-field';
import { ClientField } from '@/features/clients/client-picker';
import { useAccount } from '@/session/session-context';

import { ASSIGNMENT_KINDS, getAssignmentKindLabel } from './assignment-kind';
import type { EntryKind } from './entry';
import type { EntryValues } from './entry-form';
import { useStaffOptions } from './staff-options';

interface EntrySubjectFieldsProps {
  form: UseFormReturn<EntryValues>;
  values: EntryValues;
  isNew: boolean;
}

/** What the entry is, and for whom. An existing assignment changes its owner through the pool's screens. */
export function EntrySubjectFields({ form, values, isNew }: EntrySubjectFieldsProps) {
  const { t } = useTranslation();
  const { user, isCoordinator } = useAccount();
  const staffOptions = useStaffOptions();
  const { control, setValue } = form;
  const isAssignment = values.entity === 'assignment';
  const kinds: EntryKind[] = isCoordinator
    ? ['assignment', 'appointment', 'shift']
    : ['assignment', 'appointment'];
  const assignmentKinds = [...new Set([...ASSIGNMENT_KINDS, values.assignmentKind])];
  const poolOptions = isAssignment ? [{ value: '', label: t('calendar.nobodyYet') }] : [];

  function changeKind(kind: EntryKind) {
    setValue('kind', kind);
    setValue('entity', kind === 'assignment' ? 'assignment' : 'calendar_item');
    if (kind === 'shift') setValue('clientId', '');
    if (!values.userId) setValue('userId', user.id);
    form.clearErrors();
  }

  return (
    <>
      {isNew && (
        <SegmentedControl
          options={kinds.map((value) => ({ value, label: t(`calendar.kinds.${value}`) }))}
          value={values.kind}
          onChange={changeKind}
        />
      )}
      {!isAssignment && (
        <FormTextField control={control} name="title" label={t('calendar.title')} maxLength={200} />
      )}
      {values.kind !== 'shift' && (
        <Controller
          control={control}
          name="clientId"
          render={({ field, fieldState }) => (
            <ClientField
              value={field.value || undefined}
              onChange={(clientId) => field.onChange(clientId ?? '')}
              error={fieldState.error?.message}
              isOptional={!isAssignment}
              isDisabled={isAssignment && !isNew}
            />
          )}
        />
      )}
      {isAssignment && (
        <SelectField
          label={t('calendar.kind')}
          options={assignmentKinds.map((value) => ({ value, label: getAssignmentKindLabel(t, value) }))}
          value={values.assignmentKind}
          onChange={(kind) => setValue('assignmentKind', kind, { shouldDirty: true })}
        />
      )}
      {isCoordinator && (isNew || !isAssignment) && (
        <SelectField
          label={t('calendar.staffMember')}
          icon="briefcase-outline"
          options={[...staffOptions, ...poolOptions]}
          value={values.userId}
          onChange={(userId) => setValue('userId', userId, { shouldDirty: true })}
        />
      )}
    </>
  );
}
