const RETRY_DELAYS_MS = [1_000, 5_000, 30_000];
const FINAL_RETRY_DELAY_MS = 5 * 60_000;

export interface RetrySchedule {
  /** Calls `retry` after 1 s, 5 s and 30 s for the first three failures in a row, then after 5 minutes. */
  recordFailure(): void;
  /** Cancels the next retry and starts the schedule again. */
  reset(): void;
  isWaiting(): boolean;
}

export function createRetrySchedule(retry: () => void): RetrySchedule {
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    recordFailure() {
      clearTimeout(timer);
      timer = setTimeout(() => {
        timer = undefined;
        retry();
      }, RETRY_DELAYS_MS[failureCount++] ?? FINAL_RETRY_DELAY_MS);
    },
    reset() {
      clearTimeout(timer);
      timer = undefined;
      failureCount = 0;
    },
    isWaiting: () => timer !== undefined,
  };
}
