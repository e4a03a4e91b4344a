import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabBar, TABS } from '@/components/layout/TabBar';
import { useChamber } from '@/lib/hooks/use-chamber';

export default function TabsLayout(): ReactNode {
  // Fetched from any tab, so that the service desk and the time zone are cached for offline use.
  useChamber();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
