import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PassThrough, Readable } from 'node:stream';
import { buffer as readBuffer } from 'node:stream/consumers';
import { withDatabase } from '@chamberline/server/database/connection';
import { loadLayout } from '@chamberline/server/office/layouts/load-layout';
import { runProgram } from '@chamberline/server/office/program';
import type { RecordKind } from '@chamberline/server/records/record-store';

interface RunOptions {
  input?: string;
  environment?: Record<string, string>;
  isTTY?: boolean;
}

export type OfficeRunner = Awaited<ReturnType<typeof createOfficeRunner>>;

/** Runs the staff command line in this process, with a temporary working directory. */
export async function createOfficeRunner(databaseUrl: string) {
  const directory = await mkdtemp(join(tmpdir(), 'chamberline-office-'));
  const environment = {
    DATABASE_URL: databaseUrl,
    CHAMBER_COUNTRY: 'AT',
    CHAMBER_TIME_ZONE: 'Europe/Vienna',
  };

  async function runCommand(commandArguments: string[], options: RunOptions = {}) {
    const stdout = new PassThrough();
    const stderr = Object.assign(new PassThrough(), { isTTY: options.isTTY });
    const outputs = Promise.all([readBuffer(stdout), readBuffer(stderr)]);
    const exitCode = await runProgram(commandArguments, {
      environment: { ...environment, ...options.environment },
      workingDirectory: directory,
      stdin: Readable.from([options.input ?? '']),
      stdout,
      stderr,
    });
    stdout.end();
    stderr.end();
    const [stdoutBytes, stderrBytes] = await outputs;
    return { exitCode, stdout: stdoutBytes.toString(), stderr: stderrBytes.toString() };
  }

  async function importFile(
    kind: RecordKind,
    fileName: string,
    content: string | Buffer,
    flags: string[] = [],
    options: RunOptions = {},
  ) {
    await writeFile(join(directory, fileName), content);
    return runCommand(['import', kind, fileName, ...flags], options);
  }

  function importLines(kind: RecordKind, lines: string[], flags?: string[], options?: RunOptions) {
    return importFile(kind, `${kind}.csv`, lines.join('\n'), flags, options);
  }

  async function readRecords(kind: RecordKind) {
    const { store } = await loadLayout(kind);
    return withDatabase(databaseUrl, async (database) =>
      store.readRecords(database, await store.listIds(database)),
    );
  }

  function deleteAllRecords() {
    return withDatabase(databaseUrl, (database) =>
      database.transaction().execute(async (transaction) => {
        for (const kind of ['members', 'businesses', 'contacts', 'events', 'news'] as const) {
          const { store } = await loadLayout(kind);
          await store.deleteRecords(transaction, await store.listIds(transaction));
        }
      }),
    );
  }

  const removeDirectory = () => rm(directory, { recursive: true });
  return {
    directory,
    environment,
    runCommand,
    importFile,
    importLines,
    readRecords,
    deleteAllRecords,
    removeDirectory,
  };
}
