import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createMigratedDatabase } from '@chamberline/test/database/test-databases';
import { createOfficeRunner } from '@chamberline/test/office/office-runner';
import fc from 'fast-check';
import Papa from 'papaparse';
import { afterAll, afterEach, describe, expect, it } from 'vitest';

const testDatabase = await createMigratedDatabase();
const office = await createOfficeRunner(testDatabase.url);
afterEach(office.deleteAllRecords);
afterAll(() => Promise.all([office.removeDirectory(), testDatabase.drop()]));

const FRAGMENTS = [...`'=+-@;,"\\\t äĆ😀`, 'e\u0301', '#N/A', 'SUM(A1)', '01'];

function createTextArbitrary(fragments: string[]) {
  const unit = fc.constantFrom(...fragments);
  return fc.string({ unit, minLength: 1, maxLength: 5 }).filter((text) => text.trim() !== '');
}

const line = createTextArbitrary(FRAGMENTS);
const optionalLine = fc.option(line);
const paragraph = fc.option(createTextArbitrary([...FRAGMENTS, '\n', '\r\n']));
const list = fc.array(line, { maxLength: 3 });
const email = fc.stringMatching(/^[-+=']?[a-z]{12}@x\.example$/);
const phone = fc.constantFrom('+43 316 601 555', '0316/601', '');
const instant = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2030-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const membership = fc.record({
  firmId: fc.constantFrom('a', '=b'),
  membershipNo: line,
  canFile: fc.boolean(),
});

const FIELDS_BY_KIND = {
  contacts: { name: line, role: optionalLine, topics: list, phone, email, officeHours: paragraph },
  businesses: {
    name: line,
    trades: list,
    postcode: optionalLine,
    town: line,
    phone,
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.integer({ min: -180e6, max: 180e6 }).map((microdegrees) => microdegrees / 1e6),
    status: fc.constantFrom('active', 'dormant'),
    listed: fc.boolean(),
  },
  members: {
    email,
    displayName: line,
    memberships: fc.uniqueArray(membership, { selector: ({ firmId }) => firmId, maxLength: 2 }),
  },
  events: {
    title: line,
    startsAt: instant,
    endsAt: fc.constant('2031-01-01T00:00:00+01:00'),
    description: paragraph,
  },
  news: { title: line, publishedAt: instant, body: paragraph },
};

describe.each(Object.entries(FIELDS_BY_KIND))('an export of %s', (kind, fields) => {
  async function exportGeneratedRecords() {
    const records = fc
      .sample(fc.record({ id: line, ...fields }), 200)
      .map((record, index) => ({ ...record, id: `${record.id}:${index}` }));
    await office.importLines('businesses', ['id,name,town', 'a,Alder,Linz', '=b,Birch,Graz']);
    const { stdout, stderr } = await office.importFile(kind, 'all.json', JSON.stringify(records));
    expect(stdout, stderr).toContain('200 added');
    return (await office.runCommand(['export', kind])).stdout;
  }

  it('imports back unchanged', async () => {
    const csv = await exportGeneratedRecords();
    const { stdout, stderr } = await office.importFile(kind, 'all.csv', csv, ['--prune']);
    expect(stdout, stderr).toMatch(/: 0 added, 0 changed, \d+ unchanged, 0 removed/);
  });

  it('has no cell that a spreadsheet would evaluate', async () => {
    const cells = Papa.parse(await exportGeneratedRecords(), { delimiter: ',' }).data.flat();
    const isNegativeNumber = (cell) => Number(cell) < 0;
    expect(cells.filter((cell) => /^[=+\-@\t\r]/.test(cell) && !isNegativeNumber(cell))).toEqual(
      [],
    );
  });
});

it('writes a byte order mark, a header and CRLF line ends', async () => {
  await office.importLines('news', ['id,title,publishedAt', 'n1,=1+1,04.03.2027 18:00']);
  expect((await office.runCommand(['export', 'news'])).stdout).toBe(
    "\uFEFFid,title,publishedAt,body,url\r\nn1,'=1+1,2027-03-04T18:00:00+01:00,,\r\n",
  );
});

it("imports back with npm's banner above it", async () => {
  await office.importLines('contacts', ['id,name', 'c1,Jörg Weiß']);
  const { stdout: csv } = await office.runCommand(['export', 'contacts']);
  const banner = '\n> chamberline@1.0.0 office\n> tsx main.ts export contacts\n\n';
  const { stdout } = await office.importFile('contacts', 'contacts.csv', banner + csv);
  expect(stdout).toContain('0 added, 0 changed, 1 unchanged');
});

it('writes the same bytes to --output, and leaves no temporary file', async () => {
  await office.importLines('contacts', ['id,name', 'c1,Jörg Weiß']);
  const { stdout: expectedCsv } = await office.runCommand(['export', 'contacts']);
  await office.runCommand(['export', 'contacts', '--output', 'out.csv']);
  expect(await readFile(join(office.directory, 'out.csv'), 'utf8')).toBe(expectedCsv);
  expect((await readdir(office.directory)).filter((name) => name.endsWith('.tmp'))).toEqual([]);
});
