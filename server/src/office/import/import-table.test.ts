import { createMigratedDatabase } from '@chamberline/test/database/test-databases';
import { createOfficeRunner } from '@chamberline/test/office/office-runner';
import { afterAll, afterEach, describe, expect, it } from 'vitest';

const testDatabase = await createMigratedDatabase();
const office = await createOfficeRunner(testDatabase.url);
afterEach(office.deleteAllRecords);
afterAll(() => Promise.all([office.removeDirectory(), testDatabase.drop()]));

const FIRMS = ['id,name,town,email', 'a,Alder,Linz,info@alder.example', 'b,Birch,Graz,'];

function generateFirmLines(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => `f${index},Firm ${index},Linz`);
  return ['id,name,town', ...rows];
}

describe('import', () => {
  it('counts added, changed and unchanged records', async () => {
    await office.importLines('businesses', FIRMS);
    const lines = [...FIRMS.slice(0, 2), 'b,Birch,Wels,', 'c,Cedar,Linz,'];
    expect(await office.importLines('businesses', lines)).toEqual({
      exitCode: 0,
      stdout: 'Imported businesses: 1 added, 1 changed, 1 unchanged.\n',
      stderr: '',
    });
  });

  it('lists all errors with row and column, and writes nothing', async () => {
    const { exitCode, stderr } = await office.importLines('businesses', [
      'ID;Firma;Ort;E-Mail;Gelistet',
      'a;Alder;Linz;;ja',
      'b;;Graz;nobody;ja',
      'a;Ash;#NV;;vielleicht',
    ]);
    expect(exitCode).toBe(1);
    expect(stderr.trimEnd().split('\n  ')).toEqual([
      'Nothing was imported. Errors in the file: 5',
      'Row 3, column "Firma": Required',
      'Row 3, column "E-Mail": Must be one e-mail address',
      'Row 4, column "Ort": "#NV" is the error value of a spreadsheet formula',
      'Row 4, column "Gelistet": "vielleicht" must be yes or no',
      'Row 4, column "ID": Duplicate id "a", first in row 2',
    ]);
    expect(await office.readRecords('businesses')).toEqual([]);
  });

  it('reports an unreadable cell once', async () => {
    const lines = ['id,name,town,lat,lng', 'a,Alder,Linz,n/a,14.2'];
    const { stderr } = await office.importLines('businesses', lines);
    expect(stderr).toContain('file: 1\n  Row 2, column "lat": "n/a" is not a decimal number');
  });

  it('rolls back earlier batches when the last row is invalid', async () => {
    const { stderr } = await office.importLines('businesses', [
      ...generateFirmLines(4500),
      'f0,X,Y',
    ]);
    expect(stderr).toContain('Row 4502, column "id": Duplicate id "f0", first in row 2');
    expect(await office.readRecords('businesses')).toEqual([]);
  });

  it('stops reading after a thousand errors', async () => {
    const lines = generateFirmLines(5000).map((line) => line.replace('Linz', ''));
    const { stderr } = await office.importLines('businesses', lines);
    expect(stderr).toMatch(/Errors in the file: at least \d+\n(.*\n){100} {2}… and \d+ more\n$/);
  });

  it('keeps the stored values of a column that the file lacks', async () => {
    await office.importLines('businesses', FIRMS);
    await office.importLines('businesses', ['id,town', 'a,Wels']);
    const [firm] = await office.readRecords('businesses');
    expect(firm).toMatchObject({ name: 'Alder', town: 'Wels', email: 'info@alder.example' });
  });

  it('clears the value of an empty cell', async () => {
    await office.importLines('businesses', FIRMS);
    await office.importLines('businesses', ['id,email', 'a,']);
    expect((await office.readRecords('businesses'))[0]).toMatchObject({ id: 'a', email: null });
  });

  it('names a required column that a new record lacks', async () => {
    const { stderr } = await office.importLines('businesses', ['id,name', 'a,Alder']);
    expect(stderr).toContain('Row 2, column "town" (not in the file): Required');
  });

  it('rejects a file without an id column', async () => {
    const { stderr } = await office.importLines('businesses', ['name,town', 'Alder,Linz']);
    expect(stderr).toBe('The file has no id column.\n');
  });

  it('names the columns that it ignores', async () => {
    const result = await office.importLines('businesses', ['id,name,town,Fone', 'a,Alder,Linz,1']);
    expect(result).toMatchObject({ exitCode: 0, stderr: 'Ignored columns: Fone\n' });
  });

  it('draws a progress bar on a terminal', async () => {
    const { stderr } = await office.importLines('businesses', FIRMS, [], { isTTY: true });
    expect(stderr).toMatch(/\[[=-]+\] \d+%/);
  });
});

describe('--dry-run', () => {
  it('reports the counts and writes nothing', async () => {
    await office.importLines('businesses', FIRMS);
    const storedFirms = await office.readRecords('businesses');
    const lines = ['id,name,town', 'a,Ash,Linz', 'c,Cedar,Linz'];
    const { stdout } = await office.importLines('businesses', lines, ['--dry-run', '--prune']);
    expect(stdout).toContain('1 added, 1 changed, 0 unchanged, 1 removed. Nothing was written.');
    expect(await office.readRecords('businesses')).toEqual(storedFirms);
  });

  it('applies when npm has taken the flag for itself', async () => {
    const environment = { npm_config_dry_run: 'true' };
    const { stdout } = await office.importLines('businesses', FIRMS, [], { environment });
    expect(stdout).toContain('Dry run');
    expect(await office.readRecords('businesses')).toEqual([]);
  });
});

describe('--prune', () => {
  it('removes the records that no batch of the file has', async () => {
    await office.importLines('businesses', FIRMS);
    const { stdout } = await office.importLines('businesses', generateFirmLines(4000), ['--prune']);
    expect(stdout).toContain('4000 added, 0 changed, 0 unchanged, 2 removed');
    expect(await office.readRecords('businesses')).toHaveLength(4000);
  });

  it.each([
    ['empty.csv', ''],
    ['header.csv', 'id,name,town\n,,\n'],
    ['empty.json', '[]'],
    ['invalid.csv', 'id,name,town\nc,Cedar,'],
  ])('removes nothing for %s', async (fileName, content) => {
    await office.importLines('businesses', FIRMS);
    const { exitCode } = await office.importFile('businesses', fileName, content, ['--prune']);
    expect(exitCode).toBe(1);
    expect(await office.readRecords('businesses')).toHaveLength(2);
  });
});
