import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactDetail } from '@/components/contacts/ContactDetail';
import { StackScreen } from '@/components/layout/StackScreen';
import { getContactPath } from '@/lib/paths';

export default function ContactScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StackScreen title={t('contacts.detailTitle')} parentPath="/search">
      <ContactDetail id={id} onOpenContact={(otherId) => router.push(getContactPath(otherId))} />
    </StackScreen>
  );
}
