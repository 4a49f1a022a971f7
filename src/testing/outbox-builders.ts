import type { Task } from '@/api/schema';
import type { ChangeOf } from '@/sync/types';

import { TEST_USER_ID } from './builders';
import { createJsonResponse, type RecordedRequest, type TestNetwork } from './test-network';

/** The outbox knows no features, so its tests use the simplest record. */
export function buildOutboxTask(overrides: Partial<Task> = {}): Task {
  return {
    id: 'task-1',
    userId: TEST_USER_ID,
    title: 'First title',
    done: false,
    revision: 0,
    ...overrides,
  } as Task;
}

export function buildOutboxChange(
  task: Partial<Task> = {},
  overrides: Partial<ChangeOf<'task'>> = {},
): ChangeOf<'task'> {
  const record = buildOutboxTask(task);
  const body = { title: record.title, revision: record.revision };
  return {
    entity: 'task',
    id: record.id,
    record,
    request: { method: 'PUT', path: `/tasks/${record.id}`, body },
    ...overrides,
  };
}

export function acceptTaskWrites(network: TestNetwork): void {
  network.respond('PUT /tasks/', ({ path, body }) =>
    createJsonResponse(
      buildOutboxTask({ ...body, id: path.split('/')[2], revision: Number(body.revision) + 1 }),
    ),
  );
}

export function listTaskWrites(network: TestNetwork): RecordedRequest[] {
  return network.requests.filter((request) => request.path.startsWith('/tasks/'));
}
