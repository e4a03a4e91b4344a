import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { COLUMNS_BY_KIND } from '../layouts/columns';
import { parseCsvRows } from './csv-rows';
import { parseCsvTable } from './csv-table';
import { createFieldResolver } from './header';
import { decodeChunks, decodeText } from './text-file';

function parseRows(content: string | Buffer) {
  return [...parseCsvTable(Buffer.from(content), COLUMNS_BY_KIND.businesses).rows];
}

const firms = fc.record({
  id: fc.stringMatching(/^f\d{1,4}$/),
  name: fc.constantFrom(
    'Huber & Söhne',
    'Café "Central"',
    'Müller, Weiß – OG',
    'Two\nlines',
    'Plain',
  ),
  trades: fc.constantFrom('', 'Tischler', 'a; b; c; d; e; f'),
  town: fc.constantFrom('Linz', 'St. Pölten', 'Frankfurt\t(Oder)'),
});

const savedForms = fc.record({
  fields: fc.shuffledSubarray(['id', 'name', 'trades', 'town', 'remark'], { minLength: 5 }),
  titles: fc.constantFrom({}, { id: ' ID ', name: 'FIRMA', trades: 'Branche', town: 'ort' }),
  delimiter: fc.constantFrom(',', ';', '\t', ', ', '; '),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  titleRows: fc.constantFrom([], [['Directory, as of May; draft'], ['']]),
  encoding: fc.constantFrom('utf8', 'utf16le', 'utf16be', 'win1252'),
  hasOptionalBom: fc.boolean(),
});

describe('parseCsvTable', () => {
  it('reads Windows-1252 whose first umlaut follows a megabyte of ASCII', () => {
    const text = `id,name,town\n${'a,Plain firm name,Linz\n'.repeat(50_000)}b,Müller,Linz\n`;
    expect(parseRows(iconv.encode(text, 'win1252')).at(-1).cells.name).toBe('Müller');
  });

  it('yields the same cells however the file was saved', () => {
    fc.assert(
      fc.property(fc.array(firms, { minLength: 1 }), savedForms, (records, form) => {
        const header = form.fields.map((field) => form.titles[field] ?? field);
        const rows = records.map((record) => form.fields.map((field) => record[field] ?? 'x'));
        const text = Papa.unparse([...form.titleRows, header, [''], ...rows, ['', '']], form);
        const addBOM = form.hasOptionalBom || form.encoding.startsWith('utf16');
        const parsedRows = parseRows(iconv.encode(text, form.encoding, { addBOM }));
        expect(parsedRows.map(({ cells }) => cells)).toEqual(records);
      }),
      { numRuns: 300 },
    );
  });

  it('numbers rows as a spreadsheet does', () => {
    const rows = parseRows('Title\n\nid,name\n1,"Two\nlines"\n\n2,B');
    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
  });

  it('skips a header that is repeated where two files were joined', () => {
    expect(parseRows('id,name\n1,A\nid,name\n2,B').map(({ cells }) => cells.id)).toEqual([
      '1',
      '2',
    ]);
  });

  it('marks a row with more cells than the header', () => {
    expect(parseRows('id,name,town\n1,Huber, Maier,Linz')[0].syntaxError).toContain('Has 4 cells');
  });

  it('marks a row that is wider than the others although its last cell is empty', () => {
    const rows = parseRows('id,name,town,phone\n1,Huber, Maier,Linz,\n2,Alder,Graz,');
    expect(rows.map(({ syntaxError }) => Boolean(syntaxError))).toEqual([true, false]);
  });

  it('accepts a surplus separator at the end of every row', () => {
    const rows = parseRows('id,name\n1,Huber,\n2,Alder,');
    expect(rows.map(({ syntaxError }) => syntaxError)).toEqual([undefined, undefined]);
  });

  it('reads quoted values with and without a space before them', () => {
    const [{ cells }] = parseRows('id, name, town\n1,"A, ""B"" C", "Linz, Urfahr"');
    expect(cells).toEqual({ id: '1', name: 'A, "B" C', town: 'Linz, Urfahr' });
  });

  it('marks the row in which a quote is left open', () => {
    expect(parseRows('id,name\n1,A\n2,"B\n3,C').at(-1)).toMatchObject({
      rowNumber: 3,
      syntaxError: expect.stringContaining('double quote'),
    });
  });

  it('rejects two columns for one field', () => {
    expect(() => parseRows('id,Ort,Town\n1,Linz,Graz')).toThrow('"Ort" and "Town" both give town');
  });

  it('names the expected columns when there is no header', () => {
    expect(() => parseRows('1,Huber,Linz')).toThrow(/no header row.*id, name, trades/);
  });
});

it('parses the same rows for any chunk size', () => {
  const cells = fc.string({ unit: fc.constantFrom(...'aä😀,"\n '), maxLength: 6 });
  const grids = fc.array(fc.tuple(cells, cells), { minLength: 1 });
  fc.assert(
    fc.property(grids, fc.integer({ min: 1, max: 30 }), (grid, chunkSize) => {
      const bytes = Buffer.from(Papa.BYTE_ORDER_MARK + Papa.unparse(grid, { newline: '\r\n' }));
      const rows = [...parseCsvRows(decodeChunks(bytes, chunkSize), ',')];
      expect(rows.map(({ cells, syntaxError }) => syntaxError ?? cells)).toEqual(grid);
    }),
    { numRuns: 500 },
  );
});

it.each(Object.entries(COLUMNS_BY_KIND))('maps each title of %s to one field', (_, columns) => {
  const resolveField = createFieldResolver(columns);
  for (const [field, { titles }] of Object.entries(columns)) {
    expect(new Set([field, ...titles].map(resolveField))).toEqual(new Set([field]));
  }
});

it('quotes the text around a byte that is invalid in the encoding of the file', () => {
  const bytes = Buffer.concat([
    Buffer.from('Müller\n'.repeat(50_000)),
    iconv.encode('Weiß', 'win1252'),
  ]);
  expect(() => decodeText(bytes)).toThrow('Wei\uFFFD" is not valid utf-8');
});
