import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/feedback/QueryView';
import { StateMessage } from '@/components/feedback/StateMessage';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { ListRow, RowGroup, Section, Text, Touchable } from '@/components/ui';
import { Eraser, UserRound } from '@/components/ui/icons';
import { clearCache } from '@/lib/actions/cache-actions';
import { useAccount } from '@/lib/hooks/use-account';
import { useUserId } from '@/lib/stores/session';
import { showErrorToast } from '@/lib/toasts';
import { MemberProfile } from './MemberProfile';
import { SignInButton } from './SignInButton';
import { SignOutRow } from './SignOutRow';

export function ProfileBody(): ReactNode {
  const { t } = useTranslation();
  const userId = useUserId();
  const accountQuery = useAccount(userId);
  return (
    <ScrollBody>
      {userId ? (
        <QueryView query={accountQuery}>
          {(account) => <MemberProfile account={account} />}
        </QueryView>
      ) : (
        <StateMessage icon={UserRound} title={t('profile.guestTitle')} text={t('signIn.text')}>
          <SignInButton />
        </StateMessage>
      )}
      <Section title={t('profile.device')}>
        <RowGroup>
          <Touchable role="button" onPress={() => clearCache().catch(showErrorToast)}>
            <ListRow icon={Eraser} text={t('profile.clearCache')}>
              <Text variant="caption" color="muted">
                {t('profile.clearCacheHint')}
              </Text>
            </ListRow>
          </Touchable>
        </RowGroup>
      </Section>
      {userId && <SignOutRow userId={userId} />}
    </ScrollBody>
  );
}
