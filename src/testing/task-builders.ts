import { randomUUID } from 'node:crypto';

import type { Task } from '@/api/schema';

import { TEST_USER_ID } from './builders';

export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    id: randomUUID(),
    userId: TEST_USER_ID,
    title: 'Send progress report',
    done: false,
    forCoordinators: false,
    revision: 1,
    ...overrides,
  };
}
