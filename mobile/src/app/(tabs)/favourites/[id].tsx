import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactDetail } from '@/components/contacts/ContactDetail';
import { StackScreen } from '@/components/layout/StackScreen';
import { getFavouritePath } from '@/lib/paths';

export default function FavouriteScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StackScreen title={t('contacts.detailTitle')} parentPath="/favourites">
      <ContactDetail id={id} onOpenContact={(otherId) => router.push(getFavouritePath(otherId))} />
    </StackScreen>
  );
}
