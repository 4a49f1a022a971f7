import type { Task, TaskInput } from '@/api/schema';
import type { Session } from '@/session/session';
import { saveChanges } from '@/sync/save';

/** `task.revision` is the revision at which the edit began. The request leaves `done` as the server has it. */
export function saveTask(session: Session, task: Task, replacesRejected: boolean): Promise<void> {
  const { id, title, note, dueAt, clientId, revision } = task;
  const userId = task.forCoordinators ? undefined : task.userId;
  const body: TaskInput = { title, note, dueAt, clientId, userId, revision };
  return saveChanges(session, [
    {
      entity: 'task',
      id,
      record: task,
      request: { method: 'PUT', path: `/tasks/${id}`, body },
      replacesRejected,
    },
  ]);
}

export function setTaskDone(session: Session, task: Task, done: boolean): Promise<void> {
  const doneAt = done ? session.device.getNow().toISOString() : undefined;
  return saveChanges(session, [
    {
      entity: 'task',
      id: task.id,
      record: { ...task, done, doneAt },
      request: { method: 'POST', path: `/tasks/${task.id}/${done ? 'complete' : 'reopen'}` },
    },
  ]);
}

export function deleteTask(session: Session, id: string, replacesRejected: boolean): Promise<void> {
  return saveChanges(session, [
    {
      entity: 'task',
      id,
      record: null,
      request: { method: 'DELETE', path: `/tasks/${id}` },
      replacesRejected,
    },
  ]);
}
