import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps, Column, Row, Text } from '@/components/ui';
import { CircleAlert, type Icon, Info, WifiOff } from '@/components/ui/icons';
import { describeError } from '@/lib/format/error-text';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { useIsOnline } from '@/lib/hooks/use-is-online';
import { radii, space, type ToneName, useTheme } from '@/theme';

interface CalloutProps {
  text: string;
  icon?: Icon;
  tone?: ToneName;
  action?: ButtonProps;
}

export function Callout({
  text,
  icon: CalloutIcon = Info,
  tone = 'neutral',
  action,
}: CalloutProps): ReactNode {
  const { background, foreground } = useTheme().tones[tone];
  useAnnouncement(text);
  return (
    <Row
      gap="md"
      role={tone === 'red' ? 'alert' : 'status'}
      style={[styles.callout, { backgroundColor: background }]}
    >
      <CalloutIcon size={20} color={foreground} />
      <Column fill style={[styles.body, action && styles.bodyWithAction]}>
        <Text style={{ color: foreground }}>{text}</Text>
        {action && <Button variant="plain" {...action} />}
      </Column>
    </Row>
  );
}

export function ErrorCallout({ error }: { error: unknown }): ReactNode {
  return error ? <Callout tone="red" icon={CircleAlert} text={describeError(error)} /> : null;
}

/** Says that the screen shows cached data, because the device is offline or a refresh failed. */
export function CachedDataBanner({ hasRefreshFailed }: { hasRefreshFailed: boolean }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && !hasRefreshFailed) return null;
  return (
    <Callout
      tone="amber"
      icon={WifiOff}
      text={t(isOnline ? 'offline.refreshFailed' : 'offline.banner')}
    />
  );
}

const styles = StyleSheet.create({
  callout: { alignItems: 'flex-start', padding: space.md, borderRadius: radii.control },
  body: { alignItems: 'flex-start' },
  bodyWithAction: { marginBottom: -space.sm },
});
