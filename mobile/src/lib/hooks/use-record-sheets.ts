import type { Membership } from '@chamberline/contract/accounts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { formatISO } from 'date-fns/formatISO';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { generateRecordSheet } from '../api/record-sheets';
import { openFile } from '../device/file-export';
import { deleteStoredFile, readStoredFile, writeStoredFile } from '../device/file-storage';
import type { ExportedFile } from '../device/file-types';
import { type RecordSheet, recordSheets } from '../stores/record-sheets';
import { showErrorToast } from '../toasts';

export async function readSheetFile(sheet: RecordSheet): Promise<ExportedFile> {
  const date = formatISO(sheet.generatedAt, { representation: 'date' });
  return {
    name: t('recordSheets.fileName', { date, firmName: sheet.firmName }),
    mimeType: 'application/pdf',
    content: await readStoredFile(sheet.localPath),
  };
}

export async function deleteSheet(sheet: RecordSheet): Promise<void> {
  await recordSheets.removeEntry(sheet.id);
  await deleteStoredFile(sheet.localPath);
}

async function createSheet({ userId, firmId, firmName }: Membership): Promise<RecordSheet> {
  const id = randomUUID();
  const localPath = `record-sheets/${id}.pdf`;
  await writeStoredFile(localPath, await generateRecordSheet(userId, firmId, t('locale')));
  const sheet = { id, userId, firmId, firmName, localPath, generatedAt: new Date().toISOString() };
  await recordSheets.saveEntry(sheet);
  return sheet;
}

export function useGenerateSheet(): UseMutationResult<RecordSheet, Error, Membership> {
  return useMutation({
    mutationFn: createSheet,
    onSuccess: (sheet) => void readSheetFile(sheet).then(openFile).catch(showErrorToast),
  });
}

export function useRecordSheets(userId: string): RecordSheet[] {
  return recordSheets.useEntries().filter((sheet) => sheet.userId === userId);
}
