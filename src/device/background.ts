import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundService } from './background-types';

const TASK_NAME = 'periodic-sync';
/** The shortest interval that Android allows. */
const INTERVAL_MINUTES = 15;

export const background: BackgroundService = {
  definePeriodicTask(run) {
    defineTask(TASK_NAME, () =>
      run().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  schedulePeriodicTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }),
};
