import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/api/schema';
import { ListGroup } from '@/components/card';
import { DetailRow } from '@/components/list-item';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { useDevice } from '@/device/device-context';
import { useFormat } from '@/i18n/use-format';
import { useEditedRecord } from '@/session/edited-record';
import { useAccount } from '@/session/session-context';
import { useUserName } from '@/session/users';

import { TaskForm } from './task-form';

export function TaskEditorScreen({ route }: RouteProps<'TaskEditor'>) {
  const { t } = useTranslation();
  const { id, clientId } = route.params ?? {};
  const { user, isCoordinator } = useAccount();
  const [newId] = useState(useDevice().generateId);
  const query = useEditedRecord('task', id);

  if (!id) {
    const task = {
      id: newId,
      userId: user.id,
      clientId,
      title: '',
      done: false,
      forCoordinators: false,
      revision: 0,
    };
    return <TaskForm task={task} isNew />;
  }
  const task = query.data?.record;
  if (task && (task.userId === user.id || isCoordinator))
    return <TaskForm key={id} task={task} isRejected={query.data?.isRejected} />;
  return (
    <Screen title={t('tasks.task')} leading="close">
      {task ? <ColleagueTaskDetails task={task} /> : <QueryFallback query={query} />}
    </Screen>
  );
}

function ColleagueTaskDetails({ task }: { task: Task }) {
  const { t } = useTranslation();
  const format = useFormat();
  const getUserName = useUserName();
  return (
    <ListGroup>
      <DetailRow label={t('tasks.title')} value={task.title} />
      <DetailRow label={t('tasks.assignee')} value={getUserName(task.userId)} />
      {task.dueAt && <DetailRow label={t('tasks.dueLabel')} value={format.formatDateTime(task.dueAt)} />}
      {task.note ? <DetailRow label={t('tasks.note')} value={task.note} /> : null}
    </ListGroup>
  );
}
