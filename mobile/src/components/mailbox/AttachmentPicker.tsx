import {
  ATTACHMENT_MIME_TYPES,
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENT_COUNT,
} from '@chamberline/contract/mailbox';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError } from '@/components/forms/Field';
import { FileRow } from '@/components/forms/FileRow';
import { Pill, PillGroup, RowGroup } from '@/components/ui';
import { ImageIcon, Paperclip } from '@/components/ui/icons';
import { pickDocument, pickPhoto } from '@/lib/device/file-pickers';
import type { PickedFile } from '@/lib/device/file-types';
import { formatFileSize } from '@/lib/format/quantities';
import { showErrorToast } from '@/lib/toasts';

interface AttachmentPickerProps {
  files: PickedFile[];
  onChange: (files: PickedFile[]) => void;
}

export function AttachmentPicker({ files, onChange }: AttachmentPickerProps): ReactNode {
  const { t } = useTranslation();
  const [error, setError] = useState<string>();

  function findFileError({ name, sizeBytes, mimeType }: PickedFile): string | undefined {
    if (sizeBytes > MAX_ATTACHMENT_BYTES) {
      return t('forms.fileTooLarge', { name, limit: formatFileSize(MAX_ATTACHMENT_BYTES) });
    }
    return ATTACHMENT_MIME_TYPES.includes(mimeType)
      ? undefined
      : t('compose.wrongFileType', { name });
  }

  function addFile(file: PickedFile | null): void {
    if (!file) return;
    const fileError = findFileError(file);
    setError(fileError);
    if (!fileError) onChange([...files, file]);
  }

  return (
    <>
      <RowGroup>
        {files.map((file, index) => (
          <FileRow
            key={index}
            file={file}
            onRemove={() => onChange(files.filter((_, otherIndex) => otherIndex !== index))}
          />
        ))}
      </RowGroup>
      {files.length < MAX_ATTACHMENT_COUNT && (
        <PillGroup>
          <Pill
            icon={Paperclip}
            label={t('compose.addFile')}
            onPress={() => pickDocument(ATTACHMENT_MIME_TYPES).then(addFile, showErrorToast)}
          />
          <Pill
            icon={ImageIcon}
            label={t('compose.addPhoto')}
            onPress={() => pickPhoto().then(addFile, showErrorToast)}
          />
        </PillGroup>
      )}
      <FieldError message={error} />
    </>
  );
}
