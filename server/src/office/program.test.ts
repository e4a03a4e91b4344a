import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { createEmptyDatabase } from '@chamberline/test/database/test-databases';
import { createOfficeRunner } from '@chamberline/test/office/office-runner';
import { startTestServer } from '@chamberline/test/server/test-server';
import { afterAll, describe, expect, it } from 'vitest';

const REPOSITORY_ROOT = resolve(import.meta.dirname, '../../..');

// The first command migrates it.
const testDatabase = await createEmptyDatabase();
const office = await createOfficeRunner(testDatabase.url);
afterAll(() => Promise.all([office.removeDirectory(), testDatabase.drop()]));

describe('through npm', () => {
  function runNpmScript(commandArguments: string[]) {
    const npmArguments = ['--prefix', REPOSITORY_ROOT, 'run', '-s', 'office', '--'];
    return promisify(execFile)('npm', [...npmArguments, ...commandArguments], {
      cwd: office.directory,
      env: { ...process.env, ...office.environment },
    });
  }

  it("resolves a path against the user's directory", async () => {
    await writeFile(join(office.directory, 'staff.csv'), 'id,name\nc1,Ann Lee');
    const { stdout } = await runNpmScript(['import', 'contacts', 'staff.csv']);
    expect(stdout).toBe('Imported contacts: 1 added, 0 changed, 0 unchanged.\n');
  });

  it('fails with a message and no stack trace', async () => {
    const { code, stderr } = await runNpmScript(['import', 'news', 'absent.csv']).catch(
      (error) => error,
    );
    expect(code).toBe(1);
    expect(stderr).toMatch(/absent\.csv: the file does not exist\.\n$/);
  });
});

it.each([
  [['--help'], 0],
  [['threads', 'reply', '--help'], 0],
  [['delete', 'contacts', 'absent'], 1],
  [['threads', 'read', 'not-a-uuid'], 1],
  [['notices', 'accept', 'absent'], 1],
  [[], 2],
  [['import', 'invoices', 'file.csv'], 2],
  [['import', 'contacts', 'file.csv', '--dryrun'], 2],
  [['threads', 'reply', 'id', 'unquoted', 'words'], 2],
])('ends %j with exit code %i', async (commandArguments, expectedExitCode) => {
  expect((await office.runCommand(commandArguments)).exitCode).toBe(expectedExitCode);
});

it('deletes a record', async () => {
  await office.importLines('businesses', ['id,name,town', 'a,Alder,Linz', 'b,Birch,Graz']);
  await office.runCommand(['delete', 'businesses', 'a']);
  expect(await office.readRecords('businesses')).toMatchObject([{ id: 'b' }]);
});

describe('settings', () => {
  const listThreads = (environment) => office.runCommand(['threads', 'list'], { environment });

  it('names a missing DATABASE_URL', async () => {
    expect((await listThreads({ DATABASE_URL: '' })).stderr).toContain('DATABASE_URL: Required');
  });

  it('names DATABASE_URL when the database does not exist', async () => {
    const { stderr } = await listThreads({
      DATABASE_URL: testDatabase.url.replace('_test_', '_absent_'),
    });
    expect(stderr).toMatch(/Cannot connect to PostgreSQL.*DATABASE_URL/);
  });

  it("names the chamber's settings when no server has stored them", async () => {
    const { stderr } = await listThreads({ CHAMBER_COUNTRY: '', CHAMBER_TIME_ZONE: '' });
    expect(stderr).toMatch(/CHAMBER_COUNTRY: Required.*CHAMBER_TIME_ZONE: Required/s);
  });

  describe('that a server has stored', async () => {
    const server = await startTestServer({ environment: { CHAMBER_TIME_ZONE: 'Asia/Tokyo' } });
    const { DATABASE_URL } = server.context.settings;
    await server.putRecords('news', [{ id: 'n', title: 'N', publishedAt: '2027-01-01T00:00:00Z' }]);
    afterAll(server.stop);

    it.each([
      ['apply by default', '', '09:00:00+09:00'],
      ['yield to the environment', 'Europe/Vienna', '01:00:00+01:00'],
    ])('%s', async (_, CHAMBER_TIME_ZONE, expectedTime) => {
      const environment = { DATABASE_URL, CHAMBER_TIME_ZONE, CHAMBER_COUNTRY: '' };
      const { stdout } = await office.runCommand(['export', 'news'], { environment });
      expect(stdout).toContain(expectedTime);
    });
  });
});

describe('synonyms', () => {
  async function replaceSynonyms(groups: unknown) {
    await writeFile(join(office.directory, 'synonyms.json'), JSON.stringify(groups));
    return office.runCommand(['synonyms', 'replace', 'topics', 'synonyms.json']);
  }

  it('shows the groups that replaced the stored ones', async () => {
    const groups = [
      ['dismissal', 'Kündigung'],
      ['VAT', 'sales tax'],
    ];
    await replaceSynonyms(groups);
    const { stdout } = await office.runCommand(['synonyms', 'show', 'topics']);
    expect(JSON.parse(stdout)).toEqual(groups);
  });

  it('names each invalid group', async () => {
    const { stderr } = await replaceSynonyms([['alone'], ['VAT', ' ']]);
    expect(stderr).toContain('Group 1: Must have at least 2 values\n  Group 2, word 2: Required');
  });
});
