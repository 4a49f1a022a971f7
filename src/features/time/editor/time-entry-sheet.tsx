import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '@/components/banner';
import { Button, IconButton } from '@/components/button';
import { useConfirm } from '@/components/confirm';
import { SheetFrame } from '@/components/sheet';
import { FormTextField } from '@/components/text-field';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { formatDuration } from '@/i18n/format';
import { useSession } from '@/session/session-context';

import { deleteTimeEntry, saveTimeEntry } from '../mutations';
import { getWorkedMinutes } from '../rules/duration';
import { needsEndConfirmation } from '../rules/timer';
import { DocumentationButton } from './documentation-button';
import type { Draft } from './draft';
import { TargetFields } from './target-fields';
import { TimeFields } from './time-fields';
import { useTimeEntryForm } from './use-time-entry-form';

/** Adds or edits an entry, or stops a timer at an end that the user checks. */
export function TimeEntrySheet({ draft: { mode, entry: original, replacesRejected } }: { draft: Draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const confirm = useConfirm();
  const showToast = useToast();
  const state = useTimeEntryForm(original);
  const { form, entry } = state;
  const close = useDiscardGuard(form.formState.isDirty);
  const workedMinutes = getWorkedMinutes(entry);
  const duration = formatDuration(workedMinutes);

  const save = useAction(
    async () => {
      await saveTimeEntry(session, entry, replacesRejected);
      session.device.playHaptic('success');
      showToast({ message: t('time.timer.booked', { duration }) });
      close();
    },
    { showsErrorInPlace: true },
  );
  const remove = useAction(async () => {
    const question =
      mode === 'stop'
        ? {
            title: t('time.form.discardTitle'),
            message: t('time.form.discardMessage'),
            confirmLabel: t('common.discard'),
          }
        : { title: t('time.form.deleteTitle'), confirmLabel: t('common.delete') };
    if (!(await confirm({ ...question, isDestructive: true }))) return;
    await deleteTimeEntry(session, entry.id);
    showToast({ message: t('time.form.deleted') });
    close();
  });

  const footer = (
    <>
      {mode !== 'add' && (
        <IconButton
          icon="trash-outline"
          variant="danger"
          label={t('time.form.delete')}
          onPress={remove.run}
          className="self-center"
        />
      )}
      <Button
        label={workedMinutes > 0 ? t('time.form.save', { duration }) : t('common.save')}
        isDisabled={!state.isValid && !save.isRunning}
        isLoading={save.isRunning}
        onPress={form.handleSubmit(() => save.run())}
        className="flex-1"
      />
    </>
  );
  return (
    <SheetFrame title={t(`time.form.titles.${mode}`)} onClose={navigation.goBack} footer={footer}>
      {mode === 'stop' && needsEndConfirmation(entry) && (
        <Banner title={t('time.form.confirmEndTitle')} message={t('time.form.confirmEndMessage')} />
      )}
      {mode !== 'stop' && <TargetFields state={state} mode={mode} />}
      <TimeFields state={state} />
      {!state.violation && <ErrorBanner error={save.error} />}
      {mode === 'stop' && <TargetFields state={state} mode={mode} />}
      <FormTextField
        control={form.control}
        name="note"
        label={t('time.form.note')}
        placeholder={t('common.optional')}
      />
      {mode === 'edit' && !replacesRejected && <DocumentationButton entry={original} />}
    </SheetFrame>
  );
}
