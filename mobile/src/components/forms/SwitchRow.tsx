import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { ListRow } from '@/components/ui';
import type { Icon } from '@/components/ui/icons';
import { useTheme } from '@/theme';

const THUMB_COLOR = '#FFFFFF';
const SWITCH_STYLE = { height: 31 };

interface SwitchRowProps {
  label: string;
  icon: Icon;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, icon, value, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const control = (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors.fieldBorder, true: colors.accent }}
      {...{ thumbColor: THUMB_COLOR, activeThumbColor: THUMB_COLOR }}
      hitSlop={8}
      style={SWITCH_STYLE}
    />
  );
  return <ListRow icon={icon} text={label} trailing={control} />;
}
