import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CertifyForm } from '@/components/certificates/CertifyForm';
import { ReceiptHistory } from '@/components/certificates/ReceiptHistory';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { StackScreen } from '@/components/layout/StackScreen';
import { Text } from '@/components/ui';

export default function CertifyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('certify.title')} parentPath="/services">
      <ScrollBody>
        <Text color="muted">{t('certify.intro')}</Text>
        <CertifyForm />
        <ReceiptHistory />
      </ScrollBody>
    </StackScreen>
  );
}
