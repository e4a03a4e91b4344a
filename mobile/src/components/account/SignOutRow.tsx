import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { ListRow, RowGroup, Touchable } from '@/components/ui';
import { LogOut } from '@/components/ui/icons';
import { useUnsentMessages } from '@/lib/hooks/use-mailbox';
import { signOut } from '@/lib/session/session-lifecycle';
import { showErrorToast } from '@/lib/toasts';

export function SignOutRow({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const unsentCount = useUnsentMessages(userId).length;
  const [isConfirming, setIsConfirming] = useState(false);

  function handlePress(): void {
    if (unsentCount > 0) setIsConfirming(true);
    else signOut().catch(showErrorToast);
  }

  return (
    <>
      <RowGroup>
        <Touchable role="button" onPress={handlePress}>
          <ListRow icon={LogOut} text={t('profile.signOut')} isDestructive />
        </Touchable>
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          title={t('profile.signOutQuestion')}
          text={t('profile.unsentWarning', { count: unsentCount })}
          confirmLabel={t('profile.signOutAnyway')}
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
