import { createRetrySchedule } from './retry';

it('retries after 1 s, 5 s, 30 s and then every 5 minutes', () => {
  jest.useFakeTimers({ now: 0 });
  const retrySeconds: number[] = [];
  const schedule = createRetrySchedule(() => {
    retrySeconds.push(Date.now() / 1000);
    schedule.recordFailure();
  });

  schedule.recordFailure();
  jest.advanceTimersByTime(700_000);

  expect(retrySeconds).toEqual([1, 6, 36, 336, 636]);
});
