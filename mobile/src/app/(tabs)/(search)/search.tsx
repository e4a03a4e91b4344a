import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { SearchPanes } from '@/components/search/SearchPanes';

export default function SearchScreen(): ReactNode {
  return (
    <Screen>
      <SearchPanes />
    </Screen>
  );
}
