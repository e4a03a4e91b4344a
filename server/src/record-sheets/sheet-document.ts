import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import anyAscii from 'any-ascii';
import type { Font } from 'fontkit';

export const PAGE_MARGIN = 62;
const FOOTER_HEIGHT = 44;

export const COLOURS = { text: '#1C1A18', muted: '#66625E', accent: '#B8480F', rule: '#D9D5D0' };

const TEXT_STYLES = {
  title: { weight: 'semiBold', size: 24, colour: COLOURS.text },
  letterhead: { weight: 'semiBold', size: 15, colour: COLOURS.accent },
  subtitle: { weight: 'regular', size: 12, colour: COLOURS.muted },
  strong: { weight: 'semiBold', size: 10.5, colour: COLOURS.text },
  body: { weight: 'regular', size: 10.5, colour: COLOURS.text },
  label: { weight: 'regular', size: 10.5, colour: COLOURS.muted },
  caption: { weight: 'regular', size: 8.5, colour: COLOURS.muted },
} as const;
export type TextStyle = keyof typeof TEXT_STYLES;

type Fonts = Record<'regular' | 'semiBold', Font>;

export interface TextBox {
  x: number;
  width: number;
  /** Defaults to the end of the previous text. */
  y?: number;
  align?: 'left' | 'right';
}

export interface SheetDocument {
  pdf: PDFKit.PDFDocument;
  writeText(text: string, style: TextStyle, box: TextBox): void;
  measureTextHeight(text: string, style: TextStyle, box: TextBox): number;
}

// Parsing the fonts takes longer than rendering a sheet, so documents share them.
let sharedFonts: Promise<Fonts> | undefined;

async function loadFonts(): Promise<Fonts> {
  const fontkit = await import('fontkit');
  const { resolve } = createRequire(import.meta.url);
  const loadFont = async (name: string): Promise<Font> => {
    const fontPath = resolve(`@expo-google-fonts/inter/${name}/Inter_${name}.ttf`);
    return fontkit.create(await readFile(fontPath)) as Font;
  };
  return { regular: await loadFont('400Regular'), semiBold: await loadFont('600SemiBold') };
}

/** Inter covers Latin, Greek and Cyrillic. Any other character would print as an empty box. */
function transliterateMissingGlyphs(text: string, font: Font): string {
  return text
    .normalize()
    .replace(/\P{ASCII}/gu, (character) =>
      font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0) ? character : anyAscii(character),
    )
    .replaceAll('\t', ' ');
}

export async function createSheetDocument(
  options: Pick<PDFKit.PDFDocumentOptions, 'info' | 'lang'>,
): Promise<SheetDocument> {
  const { default: PdfDocument } = await import('pdfkit');
  sharedFonts ??= loadFonts();
  const fonts = await sharedFonts;
  const pdf = new PdfDocument({
    ...options,
    size: 'A4',
    margins: {
      top: PAGE_MARGIN,
      left: PAGE_MARGIN,
      right: PAGE_MARGIN,
      bottom: PAGE_MARGIN + FOOTER_HEIGHT,
    },
    bufferPages: true,
    displayTitle: true,
  }).lineGap(2);

  function applyStyle(style: TextStyle): void {
    const { weight, size, colour } = TEXT_STYLES[style];
    // pdfkit accepts a parsed font, which its type declarations omit.
    pdf.font(fonts[weight] as unknown as Buffer, size).fillColor(colour);
  }

  return {
    pdf,
    writeText(text, style, { x, y = pdf.y, width, align }) {
      applyStyle(style);
      pdf.text(transliterateMissingGlyphs(text, fonts.regular), x, y, { width, align });
    },
    measureTextHeight(text, style, { width }) {
      applyStyle(style);
      return pdf.heightOfString(transliterateMissingGlyphs(text, fonts.regular), { width });
    },
  };
}
