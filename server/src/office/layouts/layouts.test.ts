import { createMigratedDatabase } from '@chamberline/test/database/test-databases';
import { createOfficeRunner } from '@chamberline/test/office/office-runner';
import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';

const testDatabase = await createMigratedDatabase();
const office = await createOfficeRunner(testDatabase.url);
afterEach(office.deleteAllRecords);
afterAll(() => Promise.all([office.removeDirectory(), testDatabase.drop()]));

describe('contacts', () => {
  it('keys a new contact without an id by e-mail address', async () => {
    await office.importLines('contacts', ['Name;E-Mail', 'Ann Lee;Ann@Chamber.example']);
    expect(await office.readRecords('contacts')).toMatchObject([{ id: 'ann@chamber.example' }]);
  });

  it('updates the stored contact that has the address', async () => {
    await office.importLines('contacts', ['id,name,email', 'c1,Ann Lee,ann@chamber.example']);
    await office.importLines('contacts', ['email,role', 'ANN@chamber.example,Adviser']);
    expect(await office.readRecords('contacts')).toMatchObject([
      { id: 'c1', name: 'Ann Lee', role: 'Adviser' },
    ]);
  });

  it('rejects an address that two stored contacts share as a key', async () => {
    await office.importLines('contacts', [
      'id,name,email',
      'c1,Ann,t@x.example',
      'c2,Bo,t@x.example',
    ]);
    const { stderr } = await office.importLines('contacts', ['email,role', 't@x.example,Adviser']);
    expect(stderr).toContain('Row 2, column "email": The contacts c1, c2 share this address');
  });

  it('joins given and family name when there is no name column', async () => {
    await office.importLines('contacts', ['ID,Vorname,Nachname', 'c1,Anna,Huber']);
    await office.importLines('contacts', ['ID,Nachname', 'c1,Maier']);
    expect(await office.readRecords('contacts')).toMatchObject([{ name: 'Anna Maier' }]);
  });

  it('keeps a stored name with titles when only its parts are imported', async () => {
    await office.importLines('contacts', ['id,name', 'c1,Dr. Anna Huber']);
    await office.importLines('contacts', ['id,givenName,familyName', 'c1,Anna,Huber']);
    expect(await office.readRecords('contacts')).toMatchObject([{ name: 'Dr. Anna Huber' }]);
  });
});

it.each(['contacts', 'businesses'])('warns of an uncertain phone number in %s', async (kind) => {
  const lines = [
    'id,name,town,Telefon',
    'a,Alder,Graz,0316 601 Kl. 555',
    'b,Birch,Imst,0512 5310-12/13',
  ];
  const { exitCode, stderr } = await office.importLines(kind, lines, ['--dry-run']);
  expect(exitCode).toBe(0);
  expect(stderr.match(/Warning.*certain/g)).toEqual([
    'Warning: Row 3, column "Telefon": "0512 5310-12/13" is not certain',
  ]);
});

describe('businesses', () => {
  it('reads decimal commas and German choices', async () => {
    await office.importLines('businesses', [
      'ID;Firma;PLZ;Ort;Breitengrad;Laengengrad;Status;Gelistet',
      'a;Alder;01097;Dresden;51,066;-13,74;Ruhend;Nein',
    ]);
    expect(await office.readRecords('businesses')).toMatchObject([
      { postcode: '01097', lat: 51.066, lng: -13.74, status: 'dormant', listed: false },
    ]);
  });

  it.each([
    ['postcode', '4.020', 'is formatted as a number'],
    ['phone', '4.36641E+11', 'has lost digits'],
  ])('rejects a %s that a spreadsheet wrote as %s', async (field, cell, expectedReason) => {
    const lines = [`id,name,town,${field}`, `a,Alder,Linz,${cell}`];
    const { stderr } = await office.importLines('businesses', lines);
    expect(stderr).toContain(`Row 2, column "${field}": "${cell}" ${expectedReason}`);
  });

  it('keeps status and listed when their cells are empty', async () => {
    await office.importLines('businesses', [
      'id,name,town,status,listed',
      'a,Alder,Linz,dormant,no',
    ]);
    await office.importLines('businesses', ['id,name,town,status,listed', 'a,Ash,Linz,,']);
    expect(await office.readRecords('businesses')).toMatchObject([
      { name: 'Ash', status: 'dormant', listed: false },
    ]);
  });

  it('rejects an empty listed cell in a column of crosses', async () => {
    const lines = ['id,name,town,listed', 'a,Alder,Linz,x', 'b,Birch,Linz,'];
    expect((await office.importLines('businesses', lines)).stderr).toMatch(/Row 3.*ambiguous/);
  });

  it.each([
    ['the chamber is German', 'DE', ['1097,Dresden,'], true],
    ['the phone number is German', 'AT', ['1097,Dresden,+49 351 2802100'], true],
    ['the other postcodes have five digits', 'AT', ['1097,Dresden,', '10115,Berlin,'], true],
    ['the chamber is Austrian', 'AT', ['1097,Wien,'], false],
    [
      'a phone number in the town is Austrian',
      'DE',
      ['1097,Wien,', '1010,Wien,+43 1 514500'],
      false,
    ],
  ])('checks a four-digit postcode when %s', async (_, CHAMBER_COUNTRY, rows, isReported) => {
    const lines = ['id,name,postcode,town,phone', ...rows.map((row, index) => `${index},A,${row}`)];
    const result = await office.importLines('businesses', lines, [], {
      environment: { CHAMBER_COUNTRY },
    });
    expect(result.exitCode).toBe(0);
    expect(result.stderr.includes('Row 2, column "postcode": "1097" may have lost')).toBe(
      isReported,
    );
  });
});

describe('members', () => {
  const HEADER = 'id,email,displayName,firmId,membershipNo,canFile';
  const MEMBERS = [HEADER, 'm1,ann@x.example,Ann,a,001,x', 'm2,bo@x.example,Bo,,,', 'm1,,,b,002,'];
  const ANN_MEMBERSHIPS = [
    { firmId: 'a', membershipNo: '001', canFile: true },
    { firmId: 'b', membershipNo: '002', canFile: false },
  ];

  async function readMemberships() {
    return (await office.readRecords('members')).map(({ memberships }) => memberships);
  }

  beforeEach(async () => {
    await office.importLines('businesses', ['id,name,town', 'a,Alder,Linz', 'b,Birch,Graz']);
    await office.importLines('members', MEMBERS);
  });

  it('collects the rows of one member', async () => {
    expect(await readMemberships()).toEqual([ANN_MEMBERSHIPS, []]);
  });

  it('reads the nested JSON of the office API', async () => {
    const json = JSON.stringify(await office.readRecords('members'));
    const { stdout } = await office.importFile('members', 'members.json', json);
    expect(stdout).toContain('0 added, 0 changed, 2 unchanged');
  });

  it('keeps memberships when the file has no firmId column', async () => {
    const { stdout } = await office.importLines('members', ['id,email', 'm1,new@x.example']);
    expect(stdout).toContain('1 changed');
    expect(await readMemberships()).toEqual([ANN_MEMBERSHIPS, []]);
  });

  it('replaces the set of firms, and keeps the other values of those that stay', async () => {
    await office.importLines('members', ['id,firmId', 'm1,a']);
    expect(await readMemberships()).toEqual([[ANN_MEMBERSHIPS[0]], []]);
  });

  it('rejects canFile without firmId', async () => {
    const { stderr } = await office.importLines('members', ['id,canFile', 'm1,no']);
    expect(stderr).toContain('column "firmId" (not in the file): Required with');
  });

  it("lists the store's errors with those of the cells, each at its own row", async () => {
    const { stderr } = await office.importLines('members', [
      ...MEMBERS,
      'm1,other@x.example,Ann,gone,003,',
      'm1,,,a,004,',
      'm3,cy@x.example,Cy,a,,ja',
    ]);
    expect(stderr.trimEnd().split('\n  ').slice(1)).toEqual([
      'Row 5, column "email": Differs from row 2, which has the same id',
      'Row 5, column "firmId": Unknown firm "gone"',
      'Row 6, column "firmId": Duplicate firm "a"',
      'Row 7, column "membershipNo": Required',
    ]);
  });

  it('lets a new member take the address of a pruned one', async () => {
    const { stdout } = await office.importLines(
      'members',
      [HEADER, 'm3,ann@x.example,Cy,a,9,'],
      ['--prune'],
    );
    expect(stdout).toContain('1 added, 0 changed, 0 unchanged, 2 removed');
  });
});

it('rejects an ambiguous date with its row and column', async () => {
  const { stderr } = await office.importLines('news', ['id,title,Datum', 'n1,Budget,03/04/2027']);
  expect(stderr).toContain('Row 2, column "Datum": "03/04/2027" is ambiguous');
});
