import { router } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { type ReactNode, useEffect } from 'react';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';

/** In a browser, the sign-in popup lands here and hands its code to the window that opened it. */
export default function SignInCallbackScreen(): ReactNode {
  useEffect(() => {
    if (maybeCompleteAuthSession().type === 'failed') router.replace('/');
  }, []);
  return (
    <Screen hasTabBar={false}>
      <ScrollBody>
        <Skeleton />
      </ScrollBody>
    </Screen>
  );
}
