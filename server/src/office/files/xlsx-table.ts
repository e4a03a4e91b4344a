import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readWorkbook, { type Sheet } from 'read-excel-file/node';
import { CommandError } from '../command-error';
import { createGridTable } from './grid';
import { createFieldResolver, createMissingHeaderError, findHeader } from './header';
import type { ColumnTitles, Table } from './table';

/** read-excel-file returns an error cell (#N/A) as empty, which would clear the stored value. */
function convertErrorCellsToText(bytes: Buffer): Buffer {
  const entries = unzipSync(bytes);
  const affectedSheets = Object.entries(entries).filter(
    ([name, xml]) => name.startsWith('xl/worksheets/') && Buffer.from(xml).includes(' t="e"'),
  );
  for (const [name, xml] of affectedSheets) {
    entries[name] = strToU8(strFromU8(xml).replace(/(<(?:\w+:)?c\b[^>]*) t="e"/g, '$1 t="str"'));
  }
  return affectedSheets.length > 0 ? Buffer.from(zipSync(entries, { level: 0 })) : bytes;
}

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    return await readWorkbook(convertErrorCellsToText(bytes));
  } catch {
    throw new CommandError(
      'The file is not a readable .xlsx workbook. Save it as .xlsx without a password, or as CSV.',
    );
  }
}

function listSheetNames(sheets: Sheet[]): string {
  return sheets.map(({ sheet }) => `"${sheet}"`).join(', ');
}

export async function parseXlsxTable(
  bytes: Buffer,
  columns: ColumnTitles,
  sheetName?: string,
): Promise<Table> {
  const allSheets = await readSheets(bytes);
  const sheets = allSheets.filter(({ sheet }) => sheetName === undefined || sheet === sheetName);
  if (sheets.length === 0) {
    throw new CommandError(`No sheet is named "${sheetName}". Found ${listSheetNames(allSheets)}.`);
  }

  const resolveField = createFieldResolver(columns);
  const candidates = sheets.flatMap((sheet) => {
    const header = findHeader(sheet.data, resolveField);
    return header ? [{ ...sheet, header }] : [];
  });
  if (candidates.length > 1) {
    throw new CommandError(
      `The sheets ${listSheetNames(candidates)} all have a header. Select one with --sheet NAME.`,
    );
  }
  if (!candidates[0]) throw createMissingHeaderError(columns);

  const { data, header } = candidates[0];
  const gridRows = data.map((cells) => ({ cells }));
  return createGridTable(gridRows, header, data.length);
}
