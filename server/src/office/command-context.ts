import type { Readable, Writable } from 'node:stream';

/** What a command takes from its process. */
export interface CommandContext {
  environment: Record<string, string | undefined>;
  /** The base of relative paths. */
  workingDirectory: string;
  stdin: Readable & { isTTY?: boolean };
  stdout: Writable;
  stderr: Writable & { isTTY?: boolean };
}
