import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BusinessDetail } from '@/components/businesses/BusinessDetail';
import { StackScreen } from '@/components/layout/StackScreen';

export default function BusinessScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StackScreen title={t('businesses.detailTitle')} parentPath="/search">
      <BusinessDetail id={id} />
    </StackScreen>
  );
}
