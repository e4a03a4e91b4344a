import { Image } from 'expo-image';
import { t } from 'i18next';
import { deleteExportedFiles } from '../device/file-export';
import { queryClient } from '../query/query-client';
import { showToast } from '../toasts';

/** Deletes only what can be fetched again. */
export async function clearCache(): Promise<void> {
  void queryClient.resetQueries();
  deleteExportedFiles();
  await Image.clearDiskCache();
  showToast(t('profile.cacheCleared'));
}
