import { createStore, del, get, set } from 'idb-keyval';
import type { FileBytes, PickedFile, StoredFile } from './file-types';

const fileStore = createStore('chamberline', 'files');

export async function readPickedFile({ uri }: PickedFile): Promise<FileBytes> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

export async function getFileSize(uri: string): Promise<number> {
  return (await (await fetch(uri)).blob()).size;
}

export function writeStoredFile(localPath: string, bytes: FileBytes): Promise<void> {
  return set(localPath, bytes, fileStore);
}

export async function readStoredFile(localPath: string): Promise<FileBytes> {
  const bytes = await get<FileBytes>(localPath, fileStore);
  if (!bytes) throw new Error(`No stored file at localPath ${localPath}`);
  return bytes;
}

export function deleteStoredFile(localPath: string): Promise<void> {
  return del(localPath, fileStore);
}

export async function appendStoredFile(
  formData: FormData,
  fieldName: string,
  { name, mimeType, localPath }: StoredFile,
): Promise<void> {
  formData.append(fieldName, new Blob([await readStoredFile(localPath)], { type: mimeType }), name);
}
