import type { NoticeKind } from '@chamberline/contract/notices';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberGate } from '@/components/account/MemberGate';
import { QueryView } from '@/components/feedback/QueryView';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { StackScreen } from '@/components/layout/StackScreen';
import { useAccount } from '@/lib/hooks/use-account';
import { useChamber } from '@/lib/hooks/use-chamber';
import { useUserId } from '@/lib/stores/session';
import { NoticeForm } from './NoticeForm';

export function NoticeFilingScreen({ kind }: { kind: NoticeKind }): ReactNode {
  const { t } = useTranslation();
  const accountQuery = useAccount(useUserId());
  const chamberQuery = useChamber();
  return (
    <StackScreen title={t(`${kind}.title`)} parentPath="/services">
      <MemberGate feature="notices">
        {() => (
          <ScrollBody>
            <QueryView query={accountQuery}>
              {(account) => (
                <QueryView query={chamberQuery}>
                  {({ timeZone }) => (
                    <NoticeForm kind={kind} account={account} timeZone={timeZone} />
                  )}
                </QueryView>
              )}
            </QueryView>
          </ScrollBody>
        )}
      </MemberGate>
    </StackScreen>
  );
}
