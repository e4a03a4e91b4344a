import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileBody } from '@/components/account/ProfileBody';
import { StackScreen } from '@/components/layout/StackScreen';

export default function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('profile.title')} parentPath="/" hasTabBar={false}>
      <ProfileBody />
    </StackScreen>
  );
}
