import { buffer } from 'node:stream/consumers';
import { getLocalTime } from '@chamberline/contract/local-time';
import type { RecordSheet } from '@chamberline/contract/office/record-sheets';
import type { Language } from '../accounts/language';
import type { Settings } from '../settings';
import {
  COLOURS,
  createSheetDocument,
  PAGE_MARGIN,
  type SheetDocument,
  type TextStyle,
} from './sheet-document';
import { SHEET_TEXTS, type SheetTexts } from './sheet-texts';

// All lengths are in points.
const A4_WIDTH = 595.28;
const LABEL_WIDTH = 135;
const ROW_PADDING = 8;
const COLUMN_GAP = 12;
const SECTION_GAP = 24;

const FULL_WIDTH = { x: PAGE_MARGIN, width: A4_WIDTH - 2 * PAGE_MARGIN };
const LABEL_COLUMN = { x: PAGE_MARGIN, width: LABEL_WIDTH - COLUMN_GAP };
const VALUE_COLUMN = { x: PAGE_MARGIN + LABEL_WIDTH, width: FULL_WIDTH.width - LABEL_WIDTH };

type Chamber = Pick<
  Settings,
  'CHAMBER_NAME' | 'CHAMBER_PHONE' | 'CHAMBER_EMAIL' | 'CHAMBER_TIME_ZONE'
>;

interface Row {
  label: string;
  lines: string[];
  style?: TextStyle;
}

function formatDate(date: string, { dateLocale }: SheetTexts): string {
  return new Date(date).toLocaleDateString(dateLocale, { dateStyle: 'long', timeZone: 'UTC' });
}

function listFirmRows(sheet: RecordSheet, texts: SheetTexts): Row[] {
  const status = sheet.statusSince
    ? `${texts[sheet.status]} ${texts.from} ${formatDate(sheet.statusSince, texts)}`
    : texts[sheet.status];
  return [
    { label: texts.firm, lines: [sheet.firmName], style: 'strong' },
    { label: texts.legalForm, lines: [sheet.legalForm || texts.notRecorded] },
    {
      label: texts.address,
      lines: [sheet.street, `${sheet.postcode} ${sheet.town}`.trim()].filter(Boolean),
    },
    { label: texts.membershipNo, lines: [sheet.membershipNo || texts.notRecorded] },
    { label: texts.status, lines: [status], style: 'strong' },
    { label: texts.trades, lines: sheet.trades.length > 0 ? sheet.trades : [texts.notRecorded] },
  ];
}

function listIssueRows(sheet: RecordSheet, texts: SheetTexts, timeZone: string): Row[] {
  const issueDate = getLocalTime(new Date(sheet.issuedAt), timeZone).date;
  return [
    { label: texts.reference, lines: [sheet.reference], style: 'strong' },
    { label: texts.issueDate, lines: [formatDate(issueDate, texts)] },
    { label: texts.issuedTo, lines: [sheet.memberName] },
  ];
}

function drawRule({ pdf }: SheetDocument, colour = COLOURS.rule, lineWidth = 0.5): void {
  pdf.moveTo(PAGE_MARGIN, pdf.y).lineTo(A4_WIDTH - PAGE_MARGIN, pdf.y);
  pdf.lineWidth(lineWidth).stroke(colour);
}

function writeLetterhead(document: SheetDocument, chamber: Chamber): void {
  document.writeText(chamber.CHAMBER_NAME, 'letterhead', FULL_WIDTH);
  document.writeText(`${chamber.CHAMBER_PHONE} · ${chamber.CHAMBER_EMAIL}`, 'caption', FULL_WIDTH);
  document.pdf.y += ROW_PADDING;
  drawRule(document, COLOURS.accent, 1.5);
}

/** A row can continue on the next page, between two of its lines. */
function writeTable(document: SheetDocument, rows: Row[]): void {
  const { pdf } = document;
  drawRule(document);
  for (const { label, lines, style = 'body' } of rows) {
    for (const [index, line] of lines.entries()) {
      pdf.y += index === 0 ? ROW_PADDING : ROW_PADDING / 2;
      const lineHeight = document.measureTextHeight(line, style, VALUE_COLUMN);
      const needsNewPage = pdf.y + lineHeight > pdf.page.maxY();
      if (needsNewPage) pdf.addPage();
      const { y } = pdf;
      if (index === 0 || needsNewPage) document.writeText(label, 'label', LABEL_COLUMN);
      document.writeText(line, style, { ...VALUE_COLUMN, y });
    }
    pdf.y += ROW_PADDING;
    drawRule(document);
  }
}

function writeFooters(document: SheetDocument, reference: string, texts: SheetTexts): void {
  const { pdf } = document;
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    pdf.switchToPage(pageIndex);
    pdf.y = pdf.page.maxY() + SECTION_GAP;
    // Text inside the bottom margin would start a new page.
    pdf.page.margins.bottom = 0;
    document.writeText(texts.footerNote, 'caption', FULL_WIDTH);
    const box = { ...FULL_WIDTH, y: pdf.y + ROW_PADDING };
    const pageNumber = texts.formatPageNumber(pageIndex + 1, pageCount);
    document.writeText(`${texts.title} ${reference}`, 'caption', box);
    document.writeText(pageNumber, 'caption', { ...box, align: 'right' });
  }
}

export async function renderRecordSheet(
  sheet: RecordSheet,
  chamber: Chamber,
  language: Language,
): Promise<Buffer> {
  const texts = SHEET_TEXTS[language];
  const document = await createSheetDocument({
    lang: language,
    info: { Title: `${texts.title} ${sheet.reference}`, Author: chamber.CHAMBER_NAME },
  });
  const { pdf } = document;

  writeLetterhead(document, chamber);
  pdf.y += 1.5 * SECTION_GAP;
  document.writeText(texts.title, 'title', FULL_WIDTH);
  document.writeText(texts.subtitle, 'subtitle', FULL_WIDTH);
  pdf.y += SECTION_GAP;
  writeTable(document, listIssueRows(sheet, texts, chamber.CHAMBER_TIME_ZONE));
  pdf.y += SECTION_GAP;
  document.writeText(texts.statement, 'body', FULL_WIDTH);
  pdf.y += SECTION_GAP;
  writeTable(document, listFirmRows(sheet, texts));
  writeFooters(document, sheet.reference, texts);

  pdf.end();
  return buffer(pdf);
}
