import { setTimeout as sleep } from 'node:timers/promises';

export interface PollingLoop {
  /** Runs the next iteration without waiting for the interval. */
  wake(): void;
  /** Resolves when the current iteration has finished. */
  stop(): Promise<void>;
}

/** `runIteration` returns whether more work may be ready, and is then called again at once. */
export function startPollingLoop(
  intervalMs: number,
  runIteration: () => Promise<boolean>,
  onError: (error: Error) => void,
): PollingLoop {
  let isStopped = false;
  let sleepController: AbortController;

  async function runLoop(): Promise<void> {
    while (!isStopped) {
      sleepController = new AbortController();
      const { signal } = sleepController;
      const hasMoreWork = await runIteration().catch(onError);
      if (!hasMoreWork) await sleep(intervalMs, undefined, { signal }).catch(() => {});
    }
  }
  const finished = runLoop();

  return {
    wake: () => sleepController.abort(),
    stop() {
      isStopped = true;
      sleepController.abort();
      return finished;
    },
  };
}
