import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, Text } from '@/components/ui';
import { Copy, Mail, Phone } from '@/components/ui/icons';
import { copyEmail, copyPhoneNumber } from '@/lib/actions/communication-actions';

export function PhoneRow({ phone, dial }: { phone: string; dial: string | null }): ReactNode {
  const { t } = useTranslation();
  const copyButton = (
    <IconButton
      icon={Copy}
      accessibleName={t('communication.copyNumber')}
      onPress={() => copyPhoneNumber({ phone, dial })}
    />
  );
  return (
    <ListRow icon={Phone} label={t('communication.phone')} text={phone} trailing={copyButton}>
      {dial === null && (
        <Text variant="caption" color="muted">
          {t('communication.uncertainNumber')}
        </Text>
      )}
    </ListRow>
  );
}

export function EmailRow({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const copyButton = (
    <IconButton
      icon={Copy}
      accessibleName={t('communication.copyEmail')}
      onPress={() => copyEmail(email)}
    />
  );
  return (
    <ListRow icon={Mail} label={t('communication.email')} text={email} trailing={copyButton} />
  );
}
