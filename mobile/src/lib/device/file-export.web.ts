import { sanitiseFileName } from '../format/file-name';
import type { ExportedFile } from './file-types';

const objectUrls: string[] = [];

function createBrowserFile({ name, mimeType, content }: ExportedFile): File {
  return new File([content], sanitiseFileName(name), { type: mimeType });
}

function createObjectUrl(file: ExportedFile): string {
  const url = URL.createObjectURL(createBrowserFile(file));
  objectUrls.push(url);
  return url;
}

export async function saveFile(file: ExportedFile): Promise<boolean> {
  const link = document.createElement('a');
  link.href = createObjectUrl(file);
  link.download = sanitiseFileName(file.name);
  link.click();
  return false;
}

export async function shareFile(file: ExportedFile): Promise<void> {
  await saveFile(file);
}

export async function openFile(file: ExportedFile): Promise<void> {
  const isPopupBlocked = window.open(createObjectUrl(file)) === null;
  if (isPopupBlocked) await saveFile(file);
}

export function deleteExportedFiles(): void {
  for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
}
