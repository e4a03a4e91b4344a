import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow } from '@/components/ui';
import { Copy } from '@/components/ui/icons';
import { copyText } from '@/lib/actions/communication-actions';

export function CopyableRow({ label, text }: { label: string; text: string }): ReactNode {
  const { t } = useTranslation();
  const copyButton = (
    <IconButton
      icon={Copy}
      accessibleName={t('common.copyNamed', { name: label })}
      onPress={() => copyText(text, t('common.copied'))}
    />
  );
  return <ListRow label={label} text={text} trailing={copyButton} />;
}
