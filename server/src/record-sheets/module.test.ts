import { readPdfPageSize, readPdfText } from '@chamberline/test/server/read-pdf';
import { signInMember } from '@chamberline/test/server/sign-in';
import { startTestServer, type TestServer } from '@chamberline/test/server/test-server';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { issueRecordSheet } from './record-sheet-store';
import { renderRecordSheet } from './sheet-layout';

const FIRM = {
  id: 'own',
  name: 'Ćosić & Söhne',
  legalForm: 'GmbH',
  street: 'Łąkowa 7',
  postcode: '01097',
  town: 'Riverton',
  trades: ['Joiner', 'Glazier'],
  status: 'active',
};
const REFERENCE = /RS-\d{4}-\d{6}/;

let server: TestServer;
let headers: Record<string, string>;

beforeAll(async () => {
  server = await startTestServer();
  await server.putRecords('businesses', [FIRM, { ...FIRM, id: 'other' }]);
  const memberships = [{ firmId: 'own', membershipNo: 'M-1042', canFile: false }];
  const member = { id: 'ana', email: 'ana@member.example', displayName: 'Ana Şahin', memberships };
  await server.putRecords('members', [member]);
  headers = await signInMember(server, member.email);
});
beforeEach(() => server.putRecords('businesses', [FIRM]));
afterAll(() => server.stop());

function requestSheet(firmId = 'own', language = 'en') {
  return server.app.inject({
    method: 'POST',
    url: '/record-sheets',
    payload: { firmId },
    headers: { ...headers, 'accept-language': language },
  });
}

async function requestSheetText(language?: string) {
  return readPdfText((await requestSheet('own', language)).rawPayload);
}

test('the sheet is an A4 PDF named after its reference', async () => {
  const response = await requestSheet();
  const [reference] = (await readPdfText(response.rawPayload)).match(REFERENCE);
  expect(await readPdfPageSize(response.rawPayload)).toEqual({ width: 595.28, height: 841.89 });
  expect(response.headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': `attachment; filename="Record-sheet-${reference}.pdf"`,
  });
});

test("the sheet states the chamber and the firm's entry", async () => {
  const text = await requestSheetText();
  expect(text).toContain('Riverton Chamber of Commerce');
  expect(text).toContain(
    'Firm Ćosić & Söhne Legal form GmbH Address Łąkowa 7 01097 Riverton ' +
      'Membership number M-1042 Status Active Trades Joiner Glazier',
  );
});

test.each([
  ['en-GB', 'Dormant from 1 March 2027'],
  ['de-AT,de;q=0.9,en;q=0.8', 'Ruhend ab 1. März 2027'],
])('with Accept-Language %s a dormant firm reads "%s"', async (language, expectedStatus) => {
  await server.context.database
    .updateTable('businesses')
    .set({ status: 'dormant', statusSince: '2027-03-01' })
    .execute();
  expect(await requestSheetText(language)).toContain(expectedStatus);
});

test("the date of issue is in the chamber's time zone", async () => {
  vi.setSystemTime('2027-02-28T23:30:00Z');
  onTestFinished(vi.useRealTimers);
  const { context } = server;
  const [member] = await context.database.selectFrom('members').select('id').execute();
  const sheet = await issueRecordSheet(context, member.id, 'own');
  const pdfBytes = await renderRecordSheet(sheet, context.settings, 'en');
  expect(await readPdfText(pdfBytes)).toContain('Date of issue 1 March 2027');
});

test('a long name and 100 trades are printed in full, on numbered pages', async () => {
  const name = 'Timber and Glass '.repeat(17).trim();
  const trades = Array.from({ length: 100 }, (_, index) => `Trade ${index}`);
  await server.putRecords('businesses', [{ ...FIRM, name, trades }]);
  const text = await requestSheetText();
  expect(text).toContain(name);
  expect(text.match(/Trade \d+/g)).toEqual(trades);
  expect(text).toContain('Page 4 of 4');
});

test('characters that the font lacks are transliterated', async () => {
  await server.putRecords('businesses', [{ ...FIRM, name: '北京 Müller' }]);
  expect(await requestSheetText()).toContain('BeiJing Müller');
});

test('a name of any characters leaves the rest of the sheet readable', async () => {
  const suffixes = fc.string({ unit: 'grapheme', maxLength: 40, size: 'max' });
  await fc.assert(
    fc.asyncProperty(suffixes, async (suffix) => {
      await server.putRecords('businesses', [{ ...FIRM, name: `A${suffix}` }]);
      expect(await requestSheetText()).toContain('Membership number M-1042 Status Active');
    }),
    { numRuns: 15 },
  );
});

test.each(['other', 'missing'])('the firm "%s" answers 404', async (firmId) => {
  expect((await requestSheet(firmId)).statusCode).toBe(404);
});

test('the office reads what a sheet stated, after the firm has changed', async () => {
  const [reference] = (await requestSheetText()).match(REFERENCE);
  await server.putRecords('businesses', [{ ...FIRM, name: 'Renamed' }]);
  const response = await server.requestAsOffice('GET', `/office/record-sheets/${reference}`);
  expect(response.json()).toMatchObject({ reference, userId: 'ana', firmName: FIRM.name });
});
