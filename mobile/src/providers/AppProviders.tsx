import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { CrashScreen } from '@/components/feedback/CrashScreen';
import type { AppServices } from '@/lib/app-services';
import { queryClient } from '@/lib/query/query-client';
import { startApp } from '@/lib/start-app';

void SplashScreen.preventAutoHideAsync();

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

/** Keeps the splash screen up until the device data is loaded, so no screen sees a partial state. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');

  useEffect(() => {
    if (status !== 'starting') return SplashScreen.hide();
    startApp(services).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [services, status]);

  if (status === 'starting') return null;
  if (status === 'failed') return <CrashScreen retry={() => setStatus('starting')} />;
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
