import { useTranslation } from 'react-i18next';

import type { Task } from '@/api/schema';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useSession } from '@/session/session-context';

import { setTaskDone } from './mutations';

/** Returns a function that completes or reopens a task and offers to undo it. */
export function useToggleTask(): (task: Task) => void {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const undo = useAction((task: Task) => setTaskDone(session, task, task.done));
  return useAction(async (task: Task) => {
    await setTaskDone(session, task, !task.done);
    session.device.playHaptic(task.done ? 'selection' : 'success');
    showToast({
      message: t(task.done ? 'tasks.reopened' : 'tasks.completed'),
      action: { label: t('common.undo'), onPress: () => undo.run(task) },
    });
  }).run;
}
