import type { ReactNode } from 'react';
import { HomeFeed } from '@/components/home/HomeFeed';
import { HomeHeader } from '@/components/home/HomeHeader';
import { Screen } from '@/components/layout/Screen';

export default function HomeScreen(): ReactNode {
  return (
    <Screen>
      <HomeHeader />
      <HomeFeed />
    </Screen>
  );
}
