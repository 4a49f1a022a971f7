import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Absence, AbsenceKind } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { SegmentedControl } from '@/components/segmented-control';
import { FormTextField } from '@/components/text-field';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { useEditedRecord, type EditedRecord } from '@/session/edited-record';
import { useSession } from '@/session/session-context';

import { ConflictNotice } from './conflict-notice';
import { CoverFields } from './cover-fields';
import { DatesField } from './dates-field';
import { saveAbsence } from './mutations';
import { useUserAbsences, useWorkCalendar } from './queries';
import { findConflict, isActive } from './rules';
import { useAbsenceForm, type AbsencePreset } from './use-absence-form';

export function AbsenceEditorScreen({ route }: RouteProps<'AbsenceEditor'>) {
  const { t } = useTranslation();
  const { id, ...preset } = route.params ?? {};
  const query = useEditedRecord('absence', id);
  if (!query.data || (id && !query.data.record)) {
    return (
      <Screen title={t(id ? 'absences.editor.editTitle' : 'absences.editor.newTitle')} leading="close">
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return <AbsenceForm initial={query.data} preset={preset} />;
}

interface AbsenceFormProps {
  /** Read once, so that a pull does not change the revision that the edit is based on. */
  initial: EditedRecord<'absence'>;
  preset: AbsencePreset;
}

/** The server approves a sick report at once, so a stored absence never changes to or from one. */
function listKinds(edited: Absence | null): AbsenceKind[] {
  if (!edited) return ['vacation', 'sick', 'other'];
  return edited.status === 'requested' ? ['vacation', 'other'] : [];
}

function AbsenceForm({ initial, preset }: AbsenceFormProps) {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const [{ record: edited, isRejected: replacesRejected }] = useState(initial);
  const { form, id, userId, kind, draft } = useAbsenceForm(edited, preset);
  const close = useDiscardGuard(form.formState.isDirty);
  const calendar = useWorkCalendar(userId);
  const otherAbsences = (useUserAbsences(userId).data ?? []).filter(
    (other) => other.id !== id && isActive(other),
  );
  const conflict = draft && findConflict(draft, otherAbsences);

  const save = useAction(
    async (absence: Absence) => {
      const isPending = (await saveAbsence(session, absence, { replacesRejected })) === 'pending';
      const createdKey = kind === 'sick' ? 'absences.sick.done' : 'absences.editor.sent';
      showToast({ message: t(isPending ? 'absences.savedOffline' : edited ? 'absences.saved' : createdKey) });
      close();
    },
    { showsErrorInPlace: true },
  );

  const kinds = listKinds(edited);
  const createLabel = t(kind === 'sick' ? 'absences.reportSick' : 'absences.editor.send');
  return (
    <Screen
      title={t(edited ? 'absences.editor.editTitle' : 'absences.editor.newTitle')}
      leading="close"
      footer={
        <View className="flex-1 gap-2.5">
          {conflict ? <ConflictNotice conflict={conflict} /> : <ErrorBanner error={save.error} />}
          <Button
            label={edited ? t('common.save') : createLabel}
            isDisabled={!!conflict}
            isLoading={save.isRunning}
            onPress={form.handleSubmit(() => draft && save.run(draft))}
          />
        </View>
      }
    >
      {kinds.length > 0 && (
        <SegmentedControl
          options={kinds.map((value) => ({ value, label: t(`absences.kinds.${value}`) }))}
          value={kind}
          onChange={(value) => form.setValue('kind', value)}
        />
      )}
      {calendar && (
        <DatesField
          control={form.control}
          draft={draft}
          calendar={calendar}
          otherAbsences={otherAbsences}
          startsWithLastDay={!!preset.startDate}
        />
      )}
      <FormTextField
        control={form.control}
        name="note"
        label={t('absences.editor.note')}
        placeholder={t('common.optional')}
        hint={t(kind === 'sick' ? 'absences.editor.sickNoteHint' : 'absences.editor.noteHint')}
        multiline
      />
      {draft && <CoverFields control={form.control} draft={draft} />}
    </Screen>
  );
}
