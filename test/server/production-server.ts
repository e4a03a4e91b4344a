import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import manifest from '../../package.json' with { type: 'json' };
import { findFreePort, TEST_ENVIRONMENT } from './test-environment';

const SERVER_ENTRY = resolve(import.meta.dirname, '../../server/dist/main.js');
const NODE_FLAGS = manifest.scripts.start.split(' ').filter((word) => word.startsWith('--'));
const START_TIMEOUT_MS = 50_000;

export type ProductionServer = Awaited<ReturnType<typeof startProductionServer>>;

/** Runs the output of `npm run build` as a child process on loopback. */
export async function startProductionServer(environment: Record<string, string>) {
  const port = environment.PORT ?? String(await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [...NODE_FLAGS, SERVER_ENTRY], {
    // Outside the checkout, so that a developer's .env is not loaded.
    cwd: tmpdir(),
    env: { ...TEST_ENVIRONMENT, PORT: port, PUBLIC_URL: url, ...environment },
  });
  const exited = once(child, 'close');
  const outputChunks: Buffer[] = [];
  child.stdout.on('data', (chunk) => outputChunks.push(chunk));
  child.stderr.on('data', (chunk) => outputChunks.push(chunk));

  const getOutput = () => Buffer.concat(outputChunks).toString();
  const isHealthy = async () => (await fetch(`${url}/health`).catch(() => null))?.ok;

  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    await exited;
    return child.exitCode;
  }

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isHealthy())) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stop('SIGKILL');
      throw new Error(`The server did not start on port ${port}:\n${getOutput()}`);
    }
    await sleep(50);
  }
  return { url, port, pid: child.pid, getOutput, stop };
}
