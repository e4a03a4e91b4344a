import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '@/components/ui';
import { showErrorToast } from '@/lib/toasts';

interface ConfirmSheetProps {
  title: string;
  text: string;
  confirmLabel: string;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();

  function handleConfirm(): void {
    onClose();
    onConfirm().catch(showErrorToast);
  }

  const buttons = (
    <>
      <Button variant="danger" label={confirmLabel} onPress={handleConfirm} />
      <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      <Text variant="body" color="muted">
        {text}
      </Text>
    </Sheet>
  );
}
