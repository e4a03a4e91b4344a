import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { sanitiseFileName } from '../format/file-name';
import type { ExportedFile } from './file-types';

const EXPORT_DIRECTORY_NAME = 'exports';
const FLAG_GRANT_READ_URI_PERMISSION = 1;

function writeTemporaryFile({ name, content }: ExportedFile): File {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, sanitiseFileName(name));
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

export async function shareFile(file: ExportedFile): Promise<void> {
  await shareAsync(writeTemporaryFile(file).uri, { mimeType: file.mimeType });
}

export async function openFile(file: ExportedFile): Promise<void> {
  // On iOS the share sheet previews a file and lists the apps that open it.
  if (Platform.OS === 'ios') return shareFile(file);
  await startActivityAsync('android.intent.action.VIEW', {
    data: writeTemporaryFile(file).contentUri,
    type: file.mimeType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  }).catch(() => shareFile(file));
}

/** Resolves to true when this call wrote the file; the system reports the other outcomes. */
export async function saveFile(file: ExportedFile): Promise<boolean> {
  if (Platform.OS === 'ios') {
    // "Save to Files" is part of the share sheet.
    await shareFile(file);
    return false;
  }
  // The picker rejects when the user cancels it.
  const directory = await Directory.pickDirectoryAsync().catch(() => null);
  directory?.createFile(sanitiseFileName(file.name), file.mimeType).write(file.content);
  return directory !== null;
}

export function deleteExportedFiles(): void {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}
