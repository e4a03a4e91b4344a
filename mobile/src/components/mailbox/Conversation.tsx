import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CachedDataBanner, Callout } from '@/components/feedback/Callout';
import { QueryFallback } from '@/components/feedback/QueryView';
import { CardList } from '@/components/layout/CardList';
import { columnStyles } from '@/components/layout/column-styles';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Column, Text } from '@/components/ui';
import { Lock } from '@/components/ui/icons';
import { useConversation } from '@/lib/hooks/use-mailbox';
import { createStylesHook, space } from '@/theme';
import { SentMessage, UnsentMessage } from './MessageRows';
import { ReplyBox } from './ReplyBox';

export function Conversation({
  userId,
  threadId,
}: {
  userId: string;
  threadId: string;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { thread, messages, unsentMessages } = useConversation(userId, threadId);
  const newestFirst = [...[...unsentMessages].reverse(), ...(messages.data?.items ?? [])];
  if (newestFirst.length === 0) {
    return (
      <ScrollBody>
        <QueryFallback query={messages} />
      </ScrollBody>
    );
  }
  return (
    <>
      <Column gap="sm" style={[columnStyles.column, styles.subject]}>
        {thread && (
          <Column>
            <Text variant="section" headingLevel={2} numberOfLines={3}>
              {thread.subject}
            </Text>
            <Text variant="caption" color="muted">
              {thread.topic}
            </Text>
          </Column>
        )}
        <CachedDataBanner hasRefreshFailed={messages.error !== null} />
      </Column>
      <CardList
        inverted
        query={messages}
        items={newestFirst}
        scrollResetKey={newestFirst[0]?.id}
        empty={null}
        renderCard={(item) =>
          'sender' in item ? (
            <SentMessage userId={userId} message={item} />
          ) : (
            <UnsentMessage entry={item} />
          )
        }
      />
      <Column style={[columnStyles.column, styles.reply]}>
        {thread?.state === 'closed' ? (
          <Callout icon={Lock} text={t('mailbox.closedText')} />
        ) : (
          <ReplyBox userId={userId} threadId={threadId} />
        )}
      </Column>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  subject: { paddingBottom: space.md, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  reply: { paddingVertical: space.md },
}));
