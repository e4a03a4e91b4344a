import { extractText, getDocumentProxy } from 'unpdf';

export async function readPdfText(bytes: Buffer) {
  const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
  return text;
}

/** The size of the first page, in points. */
export async function readPdfPageSize(bytes: Buffer) {
  const document = await getDocumentProxy(new Uint8Array(bytes));
  const { width, height } = (await document.getPage(1)).getViewport({ scale: 1 });
  return { width, height };
}
