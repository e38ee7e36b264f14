export type PeriodicTask = {
  /** Runs the task now, or again as soon as the current run ends. */
  trigger: () => void;
  /** Resolves when the current run has ended. */
  stop: () => Promise<void>;
};

/** Runs `task` every `intervalMs`. Runs never overlap. */
export function startPeriodicTask(
  intervalMs: number,
  task: () => Promise<void>,
  onError: (error: unknown) => void,
): PeriodicTask {
  let lastRun = Promise.resolve();
  let isQueued = false;
  let isStopped = false;

  function trigger() {
    if (isQueued) return;
    isQueued = true;
    lastRun = lastRun.then(async () => {
      isQueued = false;
      if (!isStopped) await task().catch(onError);
    });
  }

  const timer = setInterval(trigger, intervalMs);
  return {
    trigger,
    stop() {
      isStopped = true;
      clearInterval(timer);
      return lastRun;
    },
  };
}
