/**
 * Wraps `run` so that it never runs twice at once. Calls during a run share one further run,
 * so each caller's promise belongs to a run that started after its call.
 */
export function createSingleFlight(run: () => Promise<void>): () => Promise<void> {
  let previousRun: Promise<unknown> = Promise.resolve();
  let nextRun: Promise<void> | undefined;
  return () => {
    nextRun ??= previousRun.then(() => {
      nextRun = undefined;
      return run();
    });
    previousRun = nextRun.catch(() => undefined);
    return nextRun;
  };
}
