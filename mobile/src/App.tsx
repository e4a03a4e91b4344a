import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import type { AppServices } from '@/lib/app-services';
import { AppProviders } from '@/providers/AppProviders';

const routeContext = require.context('./app');

export function App({ services }: { services: AppServices }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
