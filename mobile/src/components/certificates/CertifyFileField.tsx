import { MAX_CERTIFIED_FILE_BYTES } from '@chamberline/contract/certificates';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import { FileRow } from '@/components/forms/FileRow';
import { Button, RowGroup } from '@/components/ui';
import { Paperclip } from '@/components/ui/icons';
import { pickDocument } from '@/lib/device/file-pickers';
import type { PickedFile } from '@/lib/device/file-types';
import { formatFileSize } from '@/lib/format/quantities';
import { showErrorToast } from '@/lib/toasts';

interface CertifyFileFieldProps {
  file: PickedFile | null;
  isMissing: boolean;
  onChange: (file: PickedFile | null) => void;
}

export function CertifyFileField({ file, isMissing, onChange }: CertifyFileFieldProps): ReactNode {
  const { t } = useTranslation();
  const [sizeError, setSizeError] = useState<string>();
  const limit = formatFileSize(MAX_CERTIFIED_FILE_BYTES);

  function selectFile(pickedFile: PickedFile | null): void {
    if (!pickedFile) return;
    const isTooLarge = pickedFile.sizeBytes > MAX_CERTIFIED_FILE_BYTES;
    setSizeError(
      isTooLarge ? t('forms.fileTooLarge', { name: pickedFile.name, limit }) : undefined,
    );
    if (!isTooLarge) onChange(pickedFile);
  }

  return (
    <Field
      label={t('certify.file')}
      hint={t('certify.fileHint', { limit })}
      error={sizeError ?? (isMissing ? t('certify.fileRequired') : undefined)}
    >
      {file ? (
        <RowGroup>
          <FileRow file={file} onRemove={() => onChange(null)} />
        </RowGroup>
      ) : (
        <Button
          variant="outline"
          icon={Paperclip}
          label={t('certify.chooseFile')}
          onPress={() => pickDocument().then(selectFile, showErrorToast)}
        />
      )}
    </Field>
  );
}
