import { useSyncExternalStore } from 'react';

const MINUTE_MS = 60_000;
const CHECK_INTERVAL_MS = 10_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the start of the current minute in epoch milliseconds, and re-renders each minute. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS,
  );
}
