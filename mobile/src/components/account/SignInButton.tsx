import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorCallout } from '@/components/feedback/Callout';
import { Button } from '@/components/ui';
import { LogIn } from '@/components/ui/icons';
import { signIn } from '@/lib/session/session-lifecycle';

export function SignInButton(): ReactNode {
  const { t, i18n } = useTranslation();
  const { mutate: startSignIn, isPending, error } = useMutation({ mutationFn: signIn });
  return (
    <>
      <ErrorCallout error={error} />
      <Button
        icon={LogIn}
        label={t('signIn.title')}
        isBusy={isPending}
        onPress={() => startSignIn(i18n.language)}
      />
    </>
  );
}
