import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { Copy, Phone } from '@/components/ui/icons';
import { callNumber, type PhoneNumber } from '@/lib/actions/communication-actions';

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
      accessibleName={t('communication.callNamed', { name })}
      onPress={handlePress}
    />
  ) : (
    <IconButton
      icon={Copy}
      tone="accent"
      accessibleName={t('communication.copyNumberNamed', { name })}
      onPress={handlePress}
    />
  );
}
