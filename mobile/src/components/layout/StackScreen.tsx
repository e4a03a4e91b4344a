import type { ReactNode } from 'react';
import { BackHeader, type BackHeaderProps } from './Headers';
import { Screen, type ScreenProps } from './Screen';

/** A screen below a tab's root, with a back arrow and a centred title. */
export function StackScreen({
  title,
  parentPath,
  children,
  ...screenProps
}: BackHeaderProps & ScreenProps): ReactNode {
  return (
    <Screen {...screenProps}>
      <BackHeader title={title} parentPath={parentPath} />
      {children}
    </Screen>
  );
}
