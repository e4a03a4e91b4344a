import type { ReactNode } from 'react';
import { radii } from '@/theme';
import { IconDisc, type IconDiscProps } from './IconDisc';
import { Touchable } from './Touchable';

export interface IconButtonProps extends IconDiscProps {
  accessibleName: string;
  onPress: () => void;
  isBusy?: boolean;
}

export function IconButton({
  accessibleName,
  onPress,
  isBusy = false,
  tone = 'bare',
  ...discProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      role="button"
      aria-label={accessibleName}
      disabled={isBusy}
      onPress={onPress}
      style={{ borderRadius: radii.round }}
    >
      <IconDisc tone={tone} {...discProps} />
    </Touchable>
  );
}
