import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ToastHost } from '@/components/feedback/ToastHost';
import { HeaderlessStack } from '@/components/layout/HeaderlessStack';
import { useBackgroundWork } from '@/lib/hooks/use-background-work';
import { useSessionNavigation } from '@/lib/hooks/use-session-navigation';
import { NavigationTheme } from '@/providers/NavigationTheme';

export { CrashScreen as ErrorBoundary } from '@/components/feedback/CrashScreen';

export default function RootLayout(): ReactNode {
  useBackgroundWork();
  useSessionNavigation();
  return (
    <NavigationTheme>
      <StatusBar style="auto" />
      <HeaderlessStack />
      <ToastHost />
    </NavigationTheme>
  );
}
