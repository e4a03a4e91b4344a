import { waitUntil } from '@chamberline/test/server/wait-until';
import { expect, test, vi } from 'vitest';
import { startPollingLoop } from './polling-loop';

const HOUR_MS = 3_600_000;

test('iterations follow without a pause while there is more work', async () => {
  let remainingCount = 100;
  const loop = startPollingLoop(HOUR_MS, async () => --remainingCount > 0, vi.fn());
  await waitUntil(() => remainingCount <= 0);
  await loop.stop();
  expect(remainingCount).toBe(0);
});

test('a wake-up during an iteration is not lost', async () => {
  const runIteration = vi.fn().mockResolvedValue(false);
  const loop = startPollingLoop(HOUR_MS, runIteration, vi.fn());
  loop.wake();
  await waitUntil(() => runIteration.mock.calls.length > 1);
  await loop.stop();
  expect(runIteration).toHaveBeenCalledTimes(2);
});

test('an error is reported and the loop goes on', async () => {
  const error = new Error('Connection terminated');
  const runIteration = vi.fn().mockRejectedValueOnce(error).mockResolvedValue(false);
  const onError = vi.fn();
  const loop = startPollingLoop(1, runIteration, onError);
  await waitUntil(() => runIteration.mock.calls.length > 1);
  await loop.stop();
  expect(onError).toHaveBeenCalledExactlyOnceWith(error);
});
