import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { space } from '@/theme';
import { columnStyles } from './column-styles';
import { useRefreshControl } from './use-refresh-control';

interface ScrollBodyProps {
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function ScrollBody({ onRefresh, children }: ScrollBodyProps): ReactNode {
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[columnStyles.scrollContent, { gap: space.section }]}
    >
      {children}
    </ScrollView>
  );
}
