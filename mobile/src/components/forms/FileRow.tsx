import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, Text } from '@/components/ui';
import { FileText, X } from '@/components/ui/icons';
import type { FileSummary } from '@/lib/device/file-types';
import { formatFileSize } from '@/lib/format/quantities';

export function FileRow({
  file,
  onRemove,
}: {
  file: FileSummary;
  onRemove: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const removeButton = (
    <IconButton
      icon={X}
      accessibleName={t('common.removeNamed', { name: file.name })}
      onPress={onRemove}
    />
  );
  return (
    <ListRow icon={FileText} text={file.name} trailing={removeButton}>
      <Text variant="caption" color="muted">
        {formatFileSize(file.sizeBytes)}
      </Text>
    </ListRow>
  );
}
