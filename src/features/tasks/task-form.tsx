import { useNavigation } from '@react-navigation/native';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/api/schema';
import { Button, IconButton } from '@/components/button';
import { ListGroup } from '@/components/card';
import { useConfirm } from '@/components/confirm';
import { IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { Screen } from '@/components/screen';
import { FormTextField } from '@/components/text-field';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { ClientField } from '@/features/clients/client-picker';
import { useAccount, useSession } from '@/session/session-context';

import { AssigneeField } from './assignee-field';
import { DueField } from './due-field';
import { deleteTask, saveTask } from './mutations';
import { useTaskForm } from './use-task-form';
import { useToggleTask } from './use-toggle-task';

interface TaskFormProps {
  task: Task;
  isNew?: boolean;
  isRejected?: boolean;
}

export function TaskForm({ task, isNew, isRejected = false }: TaskFormProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const session = useSession();
  const { isCoordinator } = useAccount();
  const confirm = useConfirm();
  const showToast = useToast();
  const toggleTask = useToggleTask();
  const { form, buildTask } = useTaskForm(task);
  const { control, handleSubmit, formState } = form;
  const closeEditor = useDiscardGuard(formState.isDirty);
  const { vehicleBookingId } = task;

  const save = useAction(async (changedTask: Task) => {
    await saveTask(session, changedTask, isRejected);
    closeEditor();
    showToast({ message: t('tasks.saved') });
  });
  const remove = useAction(async () => {
    const question = { title: t('tasks.deleteTitle'), confirmLabel: t('common.delete'), isDestructive: true };
    if (!(await confirm(question))) return;
    await deleteTask(session, task.id, isRejected);
    closeEditor();
  });

  function toggleAndClose() {
    toggleTask(task);
    closeEditor();
  }

  return (
    <Screen
      title={t(isNew ? 'tasks.new' : 'tasks.task')}
      leading="close"
      actions={!isNew && <IconButton icon="trash-outline" label={t('common.delete')} onPress={remove.run} />}
      footer={
        isNew || isRejected || formState.isDirty ? (
          <Button
            label={t('common.save')}
            isLoading={save.isRunning}
            onPress={handleSubmit((values) => save.run(buildTask(values)))}
            className="flex-1"
          />
        ) : (
          <Button
            variant="secondary"
            icon={task.done ? 'arrow-undo-outline' : 'checkmark'}
            label={t(task.done ? 'tasks.reopen' : 'tasks.complete')}
            onPress={toggleAndClose}
            className="flex-1"
          />
        )
      }
    >
      <FormTextField control={control} name="title" label={t('tasks.title')} autoFocus={isNew} />
      <Controller
        control={control}
        name="dueAt"
        render={({ field }) => (
          <DueField value={field.value ?? undefined} onChange={(dueAt) => field.onChange(dueAt ?? null)} />
        )}
      />
      {vehicleBookingId ? (
        <ListGroup>
          <ListItem
            leading={<IconTile icon="car-outline" tone="violet" />}
            title={t('tasks.openDamageReport')}
            onPress={() => navigate('VehicleBooking', { id: vehicleBookingId })}
          />
        </ListGroup>
      ) : (
        <Controller
          control={control}
          name="clientId"
          render={({ field }) => (
            <ClientField
              isOptional
              hint={field.value ? t('tasks.clientHint') : undefined}
              value={field.value ?? undefined}
              onChange={(clientId) => field.onChange(clientId ?? null)}
            />
          )}
        />
      )}
      {isCoordinator && (
        <Controller
          control={control}
          name="assigneeId"
          render={({ field, fieldState }) => (
            <AssigneeField
              value={field.value ?? undefined}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('tasks.note')}
        placeholder={t('common.optional')}
        multiline
      />
    </Screen>
  );
}
