import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '@/components/feedback/StateMessage';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Lock } from '@/components/ui/icons';
import { useRefreshMemberDataOnFocus } from '@/lib/hooks/use-refresh-member-data';
import { useUserId } from '@/lib/stores/session';
import { SignInButton } from './SignInButton';

interface MemberGateProps {
  feature: 'mailbox' | 'recordSheets' | 'notices';
  /** Shown above the prompt, where `children` would bring their own header. */
  guestHeader?: ReactNode;
  children: (userId: string) => ReactNode;
}

/** Shows a member's content, or tells a guest why it needs sign-in. */
export function MemberGate({ feature, guestHeader, children }: MemberGateProps): ReactNode {
  const { t } = useTranslation();
  const userId = useUserId();
  useRefreshMemberDataOnFocus();
  if (userId) return <Fragment key={userId}>{children(userId)}</Fragment>;
  return (
    <>
      {guestHeader}
      <ScrollBody>
        <StateMessage
          icon={Lock}
          title={t(`${feature}.signInTitle`)}
          text={t(`${feature}.signInText`)}
        >
          <SignInButton />
        </StateMessage>
      </ScrollBody>
    </>
  );
}
