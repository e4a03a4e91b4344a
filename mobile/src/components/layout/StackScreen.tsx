import type { ReactNode } from 'react';
import { BackHeader, type BackHeaderProps } from './Headers';
import { Screen } from './Screen';

interface StackScreenProps extends BackHeaderProps {
  hasTabBar?: boolean;
  children: ReactNode;
}

/** A screen below a tab's root, with a back arrow and a centred title. */
export function StackScreen({ hasTabBar, children, ...headerProps }: StackScreenProps): ReactNode {
  return (
    <Screen hasTabBar={hasTabBar}>
      <BackHeader {...headerProps} />
      {children}
    </Screen>
  );
}
