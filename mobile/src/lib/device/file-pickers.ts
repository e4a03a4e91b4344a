import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { getFileSize } from './file-storage';
import type { PickedFile } from './file-types';

export async function pickDocument(mimeTypes: string[] = ['*/*']): Promise<PickedFile | null> {
  // Android reads a content URI directly, so an oversized file is refused without being copied.
  const copyToCacheDirectory = Platform.OS === 'ios';
  const result = await getDocumentAsync({ type: mimeTypes, base64: false, copyToCacheDirectory });
  const asset = result.assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.name,
    mimeType: asset.mimeType || 'application/octet-stream',
    sizeBytes: asset.size ?? (await getFileSize(asset.uri)),
  };
}

export async function pickPhoto(): Promise<PickedFile | null> {
  const result = await launchImageLibraryAsync({ mediaTypes: 'images' });
  const asset = result.assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.fileName ?? asset.uri.slice(asset.uri.lastIndexOf('/') + 1),
    mimeType: asset.mimeType ?? 'image/jpeg',
    // `fileSize` describes the library's original, which the picker may have re-encoded.
    sizeBytes: await getFileSize(asset.uri),
  };
}
