import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { Copy, Phone } from '@/components/ui/icons';
import { callNumber, type PhoneNumber } from '@/lib/actions/contact-actions';

interface CallButtonProps {
  callee: PhoneNumber & { name: string };
  onCall?: () => void;
}

export function CallButton({ callee, onCall }: CallButtonProps): ReactNode {
  const { t } = useTranslation();
  const { name, phone, dial } = callee;
  if (!phone) return null;

  function handlePress(): void {
    onCall?.();
    void callNumber(callee);
  }

  return dial ? (
    <IconButton
      icon={Phone}
      tone="solid"
      accessibleName={t('reach.callNamed', { name })}
      onPress={handlePress}
    />
  ) : (
    <IconButton
      icon={Copy}
      tone="accent"
      accessibleName={t('reach.copyNumberNamed', { name })}
      onPress={handlePress}
    />
  );
}
