import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInButton } from '@/components/account/SignInButton';
import { StateMessage } from '@/components/feedback/StateMessage';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { StackScreen } from '@/components/layout/StackScreen';
import { Lock } from '@/components/ui/icons';
import { goBack } from '@/lib/actions/navigation-actions';
import { useUserId, useSessionStore } from '@/lib/stores/session';

export default function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const userId = useUserId();
  useEffect(() => {
    if (userId) goBack('/');
  }, [userId]);

  return (
    <StackScreen title={t('signIn.title')} parentPath="/" hasTabBar={false}>
      <ScrollBody>
        <StateMessage
          icon={Lock}
          title={t(hasExpired ? 'signIn.expiredTitle' : 'profile.guestTitle')}
          text={t(hasExpired ? 'signIn.expiredText' : 'signIn.text')}
        >
          <SignInButton />
        </StateMessage>
      </ScrollBody>
    </StackScreen>
  );
}
