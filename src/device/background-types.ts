export interface BackgroundService {
  /** Names the work of a background run. The entry point calls it, because such a run mounts no component. */
  definePeriodicTask(run: () => Promise<void>): void;
  /** Asks the phone to run the task about every 15 minutes. The phone decides whether and when it does. */
  schedulePeriodicTask(): Promise<void>;
}
