import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { ListGroup } from '@/components/card';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { SwitchRow } from '@/components/switch-row';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { useEditedRecord } from '@/session/edited-record';
import { useAccount, useSession } from '@/session/session-context';

import { canEditEntry, getEntryUserId, useFollowingEntries, type Entry } from './entry';
import {
  createEntrySchema,
  getEntryValues,
  getNewEntryValues,
  type EntryValues,
  type NewEntryParams,
} from './entry-form';
import { EntrySubjectFields } from './entry-subject-fields';
import { EntryTimeFields, RepetitionFields } from './entry-time-fields';
import { saveEntries } from './mutations';
import { useEntryPlan } from './use-entry-plan';

/** A new entry can change its kind in the form, so both routes share this screen. */
export function EntryEditorScreen({
  route,
}: RouteProps<'AssignmentEditor'> | RouteProps<'CalendarItemEditor'>) {
  const { id, ...params } = route.params ?? {};
  const entity = route.name === 'AssignmentEditor' ? 'assignment' : 'calendar_item';
  const query = useEditedRecord(entity, id);
  if (!id) return <EntryForm entity={entity} params={params} />;
  if (!query.data?.record) {
    return (
      <Screen leading="close">
        <QueryFallback query={query} />
      </Screen>
    );
  }
  const { record, isRejected } = query.data;
  return <EntryForm entity={entity} entry={{ entity, record } as Entry} isRejected={isRejected} />;
}

interface EntryFormProps {
  entity: Entry['entity'];
  entry?: Entry;
  params?: NewEntryParams;
  isRejected?: boolean;
}

function EntryForm({ entity, entry, params, isRejected }: EntryFormProps) {
  const { t } = useTranslation();
  const session = useSession();
  const { user, timeZone } = useAccount();
  const showToast = useToast();
  // The save names the revision at which the edit began, even if a pull arrives meanwhile.
  const [original] = useState(entry);
  const form = useForm<EntryValues>({
    resolver: zodResolver(createEntrySchema(t, timeZone)),
    defaultValues: original
      ? getEntryValues(original, timeZone)
      : getNewEntryValues(
          entity,
          { ...params, userId: params?.userId ?? user.id },
          session.device.getNow(),
          timeZone,
        ),
  });
  const values = useWatch({ control: form.control }) as EntryValues;
  const following = useFollowingEntries(original).filter(
    (later) => canEditEntry(later, user) && getEntryUserId(later) === getEntryUserId(original!),
  );
  const { occurrences, notes } = useEntryPlan(values, original ? [original, ...following] : []);
  const closeScreen = useDiscardGuard(form.formState.isDirty);

  const save = useAction(
    async (validValues: EntryValues) => {
      await saveEntries(session, validValues, occurrences, isRejected ? original?.record.id : undefined);
      showToast({ message: t('calendar.saved') });
      closeScreen();
    },
    { showsErrorInPlace: true },
  );

  return (
    <Screen
      leading="close"
      title={t(original ? `calendar.editTitles.${values.kind}` : `calendar.newTitles.${values.kind}`)}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={occurrences.length === 0}
          isLoading={save.isRunning}
          onPress={form.handleSubmit((validValues) => save.run(validValues))}
          className="flex-1"
        />
      }
    >
      <EntrySubjectFields form={form} values={values} isNew={!original} />
      <EntryTimeFields control={form.control} values={values} />
      {notes.map((note) => (
        <Banner key={note.title} {...note} />
      ))}
      {!original && <RepetitionFields control={form.control} values={values} occurrences={occurrences} />}
      {following.length > 0 && (
        <ListGroup>
          <SwitchRow
            label={t('calendar.changeFollowing')}
            description={t('calendar.followingCount', { count: following.length })}
            value={values.changesFollowing}
            onChange={(isOn) => form.setValue('changesFollowing', isOn)}
          />
        </ListGroup>
      )}
      <ErrorBanner error={save.error} />
    </Screen>
  );
}
