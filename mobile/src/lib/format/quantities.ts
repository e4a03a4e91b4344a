import { t } from 'i18next';

const BYTES_PER_KILOBYTE = 1024;

function formatQuantity(value: number, unit: string): string {
  const maximumFractionDigits = value < 10 ? 1 : 0;
  return `${value.toLocaleString(t('locale'), { maximumFractionDigits })} ${unit}`;
}

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  return kilobytes < BYTES_PER_KILOBYTE
    ? formatQuantity(kilobytes, 'KB')
    : formatQuantity(kilobytes / BYTES_PER_KILOBYTE, 'MB');
}

export function formatDistance(distanceKm: number): string {
  return formatQuantity(distanceKm, 'km');
}
