import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { Trash2 } from '@/components/ui/icons';
import { ConfirmSheet } from './ConfirmSheet';

interface DeleteButtonProps {
  /** Selects the confirmation texts. */
  area: 'certify' | 'recordSheets';
  itemName: string;
  onDelete: () => Promise<void>;
}

export function DeleteButton({ area, itemName, onDelete }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash2}
        accessibleName={t('common.deleteNamed', { name: itemName })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t(`${area}.deleteQuestion`)}
          text={t(`${area}.deleteText`)}
          confirmLabel={t('common.delete')}
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
