import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

// Without these, the CLI downloads DevTools, probes the LAN and reports usage.
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs the Expo CLI on the dev project, whose entry is app/index.tsx. */
export function spawnExpoCli(
  cliArguments: string[],
  environment: Record<string, string>,
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...cliArguments], {
    cwd: import.meta.dirname,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}
