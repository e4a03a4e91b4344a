import { createMigratedDatabase } from '@chamberline/test/database/test-databases';
import { createOfficeRunner } from '@chamberline/test/office/office-runner';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { afterAll, afterEach, describe, expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';

const testDatabase = await createMigratedDatabase();
const office = await createOfficeRunner(testDatabase.url);
afterEach(office.deleteAllRecords);
afterAll(() => Promise.all([office.removeDirectory(), testDatabase.drop()]));

function createWorkbook(sheets: Record<string, unknown[][]>) {
  const sheetList = Object.entries(sheets).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'dd.mm.yyyy hh:mm',
  }));
  return writeWorkbook(sheetList).toBuffer();
}

describe('XLSX', () => {
  const firmHeader = ['ID', 'Firma', 'Ort'];

  it("reads Excel dates in the chamber's time zone, below a title", async () => {
    const workbook = await createWorkbook({
      Notes: [['Nothing to import']],
      Events: [
        ['Spring programme'],
        [],
        ['ID', 'Titel', 'Beginn', 'Ende'],
        [7, 'Zolltag', new Date('2027-03-04T09:20Z'), new Date('2027-04-03T17:40Z')],
      ],
    });
    await office.importFile('events', 'events.XLSX', workbook);
    expect(await office.readRecords('events')).toMatchObject([
      { id: '7', startsAt: '2027-03-04T08:20:00.000Z', endsAt: '2027-04-03T15:40:00.000Z' },
    ]);
  });

  it('names the row of a text that Excel turned into a date', async () => {
    const workbook = await createWorkbook({
      Firms: [[], firmHeader, [], [new Date('2027-03-01'), 'Alder', 'Linz']],
    });
    const { stderr } = await office.importFile('businesses', 'firms.xlsx', workbook);
    expect(stderr).toContain('Row 4, column "ID": "2027-03-01" is a date cell');
  });

  it('rejects the error value of a formula', async () => {
    const entries = unzipSync(
      await createWorkbook({
        Firms: [
          ['ID', 'Telefon'],
          ['a', 0],
        ],
      }),
    );
    const sheetXml = strFromU8(entries['xl/worksheets/sheet1.xml']);
    const errorCell = '<c r="B2" t="e"><f>NA()</f><v>#N/A</v></c>';
    entries['xl/worksheets/sheet1.xml'] = strToU8(sheetXml.replace(/<c r="B2".*?<\/c>/, errorCell));
    const { stderr } = await office.importFile('businesses', 'firms.xlsx', zipSync(entries));
    expect(stderr).toContain('Row 2, column "Telefon": "#N/A" is the error value');
  });

  describe('with a header on two sheets', () => {
    const sheets = {
      North: [firmHeader, ['n', 'Alder', 'Linz']],
      South: [firmHeader, ['s', 'Birch', 'Graz']],
    };

    it('asks for --sheet', async () => {
      const { stderr } = await office.importFile(
        'businesses',
        'f.xlsx',
        await createWorkbook(sheets),
      );
      expect(stderr).toContain('"North", "South" all have a header. Select one with --sheet');
    });

    it('reads the selected sheet', async () => {
      await office.importFile('businesses', 'f.xlsx', await createWorkbook(sheets), [
        '--sheet',
        'South',
      ]);
      expect(await office.readRecords('businesses')).toMatchObject([{ id: 's' }]);
    });
  });

  it('rejects a file that is no workbook', async () => {
    const { stderr } = await office.importFile('businesses', 'firms.xls', 'not a workbook');
    expect(stderr).toContain('Save it as .xlsx');
  });
});

describe('JSON', () => {
  const importJson = (records: unknown) =>
    office.importFile('contacts', 'contacts.json', JSON.stringify(records));

  it('keeps the value of an absent key and clears that of a null', async () => {
    await importJson([{ id: 1, name: 'Ann Lee', role: 'Adviser', topics: ['Tax; law'] }]);
    await importJson([{ id: 1, role: null }]);
    expect(await office.readRecords('contacts')).toMatchObject([
      { id: '1', name: 'Ann Lee', role: '', topics: ['Tax; law'] },
    ]);
  });

  it('names the record and key of each error', async () => {
    const { stderr } = await importJson([{ id: 'a', name: { first: 'Ann' } }, 'b']);
    expect(stderr).toContain('Record 1, column "name": {"first":"Ann"} is not a text');
    expect(stderr).toContain('Record 2: Expected a JSON object');
  });

  it('rejects a value that is no array', async () => {
    expect((await importJson({ id: 'a' })).stderr).toContain('must be an array of records');
  });

  it('rejects invalid syntax', async () => {
    const { stderr } = await office.importFile('contacts', 'contacts.json', '[{"id": "a"},]');
    expect(stderr).toContain('not valid JSON');
  });
});
