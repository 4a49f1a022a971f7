import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Absence } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { SectionHeader } from '@/components/section-header';
import { SelectField } from '@/components/select-field';
import { Text } from '@/components/text';
import { FormTextField } from '@/components/text-field';
import { useUsers } from '@/session/users';

import { AssignmentList } from './affected-assignments';
import { useAffectedAssignments } from './queries';
import type { AbsenceFormValues } from './use-absence-form';

/** The assignments that `draft` affects, and who should take them over. */
export function CoverFields({ control, draft }: { control: Control<AbsenceFormValues>; draft: Absence }) {
  const { t } = useTranslation();
  const assignments = useAffectedAssignments(draft, 'scheduled');
  const { field } = useController({ control, name: 'coverRecipientId' });
  const colleagues = (useUsers().data?.activeUsers ?? []).filter(({ id }) => id !== draft.userId);
  const options = [
    { value: null, label: t('absences.editor.noCover') },
    ...colleagues.map(({ id, displayName }) => ({
      value: id,
      label: displayName,
      leading: <Avatar name={displayName} size={36} />,
    })),
  ];
  return (
    <>
      <SectionHeader title={t('absences.assignments.title')} />
      {assignments.length === 0 && (
        <Text variant="caption" color="foreground-muted" className="px-0.5">
          {t('absences.assignments.none')}
        </Text>
      )}
      <AssignmentList assignments={assignments} />
      <SelectField<string | null>
        label={t('absences.editor.cover')}
        icon="person-outline"
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      <FormTextField
        control={control}
        name="handoverNote"
        label={t('absences.editor.handoverNote')}
        placeholder={t('common.optional')}
        hint={t('absences.editor.handoverHint')}
        multiline
      />
    </>
  );
}
