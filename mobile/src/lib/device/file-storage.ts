import { File, Paths } from 'expo-file-system';
import type { FileBytes, PickedFile, StoredFile } from './file-types';

function resolveStoredFile(localPath: string): File {
  return new File(Paths.document, localPath);
}

export function readPickedFile({ uri }: PickedFile): Promise<FileBytes> {
  return new File(uri).bytes();
}

export async function getFileSize(uri: string): Promise<number> {
  return new File(uri).size;
}

export async function writeStoredFile(localPath: string, bytes: FileBytes): Promise<void> {
  const file = resolveStoredFile(localPath);
  file.create({ intermediates: true });
  file.write(bytes);
}

export function readStoredFile(localPath: string): Promise<FileBytes> {
  return resolveStoredFile(localPath).bytes();
}

export async function deleteStoredFile(localPath: string): Promise<void> {
  const file = resolveStoredFile(localPath);
  if (file.exists) file.delete();
}

export async function appendStoredFile(
  formData: FormData,
  fieldName: string,
  { name, mimeType, localPath }: StoredFile,
): Promise<void> {
  // React Native's XMLHttpRequest, which axios uses, reads a { uri } part from disk.
  const part = { uri: resolveStoredFile(localPath).uri, name, type: mimeType };
  formData.append(fieldName, part as unknown as Blob);
}
