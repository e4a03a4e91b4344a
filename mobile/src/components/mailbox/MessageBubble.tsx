import type { Message } from '@chamberline/contract/mailbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Text } from '@/components/ui';
import { formatTimestamp } from '@/lib/format/dates';
import { createStylesHook, radii, space } from '@/theme';

interface MessageBubbleProps {
  message: Pick<Message, 'sender' | 'body' | 'sentAt' | 'sendState'>;
  attachments: ReactNode;
  footer?: ReactNode;
}

export function MessageBubble({ message, attachments, footer }: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sender, body, sentAt, sendState } = message;
  const isOwn = sender === 'member';
  return (
    <Column gap="xs" style={[styles.message, isOwn && styles.ownMessage]}>
      <Column style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
        <Text variant="body" color={isOwn ? 'onAccent' : 'text'} selectable>
          {body}
        </Text>
      </Column>
      {attachments}
      <Text variant="caption" color={sendState === 'failed' ? 'danger' : 'muted'}>
        {isOwn ? t(`sendState.${sendState}`) : t(`mailbox.${sender}`)} · {formatTimestamp(sentAt)}
      </Text>
      {footer}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  message: { alignItems: 'flex-start', alignSelf: 'flex-start', maxWidth: '80%' },
  ownMessage: { alignItems: 'flex-end', alignSelf: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingVertical: 10,
    paddingHorizontal: space.lg,
    borderRadius: radii.card,
  },
  ownBubble: { borderBottomRightRadius: space.xs, backgroundColor: colors.accent },
  otherBubble: { borderBottomLeftRadius: space.xs, backgroundColor: colors.surface },
}));
