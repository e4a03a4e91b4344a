import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Receipt } from '@/components/certificates/Receipt';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { StackScreen } from '@/components/layout/StackScreen';

export default function ReceiptScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StackScreen title={t('certify.receipt')} parentPath="/services">
      <ScrollBody>
        <Receipt id={id} />
      </ScrollBody>
    </StackScreen>
  );
}
