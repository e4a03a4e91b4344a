import type { Thread } from '@chamberline/contract/mailbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, IconDisc, Row, RowCard, Text } from '@/components/ui';
import { MessagesSquare } from '@/components/ui/icons';
import { formatTimestamp } from '@/lib/format/dates';
import type { OutboxEntry } from '@/lib/stores/outbox';
import { createStylesHook, radii } from '@/theme';

interface ThreadRowProps {
  thread: Thread;
  /** That of the thread's oldest unsent message. */
  sendState: OutboxEntry['sendState'] | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function ThreadRow({ thread, sendState, ...cardProps }: ThreadRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isUnread = thread.unreadCount > 0;
  return (
    <RowCard
      leading={<IconDisc icon={MessagesSquare} tone={isUnread ? 'accent' : 'neutral'} />}
      trailing={
        isUnread && (
          <View
            role="img"
            aria-label={t('mailbox.unread', { count: thread.unreadCount })}
            style={styles.unreadDot}
          />
        )
      }
      {...cardProps}
    >
      <Text variant="rowTitle" numberOfLines={2}>
        {thread.subject}
      </Text>
      <Text color={isUnread ? 'text' : 'muted'} numberOfLines={2}>
        {thread.snippet}
      </Text>
      <Row gap="sm" wrap>
        <Text variant="caption" color="muted">
          {formatTimestamp(thread.lastMessageAt)}
        </Text>
        {sendState && (
          <Badge
            label={t(`sendState.${sendState}`)}
            tone={sendState === 'failed' ? 'red' : 'amber'}
          />
        )}
        {thread.state === 'closed' && <Badge label={t('mailbox.closed')} tone="neutral" />}
      </Row>
    </RowCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  unreadDot: { width: 10, height: 10, borderRadius: radii.round, backgroundColor: colors.accent },
}));
