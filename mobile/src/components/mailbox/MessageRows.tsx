import type { Message } from '@chamberline/contract/mailbox';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { IconLine, Pill, PillGroup, Text } from '@/components/ui';
import { Download, Paperclip, RefreshCw, Trash2 } from '@/components/ui/icons';
import type { FileSummary } from '@/lib/device/file-types';
import { formatFileSize } from '@/lib/format/quantities';
import { useOpenAttachment } from '@/lib/hooks/use-mailbox';
import { discardEntry, retryEntry } from '@/lib/outbox/outbox-entries';
import type { OutboxEntry } from '@/lib/stores/outbox';
import { showErrorToast } from '@/lib/toasts';
import { MessageBubble } from './MessageBubble';

function describeFile({ name, sizeBytes }: FileSummary): string {
  return `${name} · ${formatFileSize(sizeBytes)}`;
}

export function SentMessage({ userId, message }: { userId: string; message: Message }): ReactNode {
  const {
    mutate: openAttachment,
    isPending,
    variables: requestedAttachment,
  } = useOpenAttachment(userId);
  const attachments = message.attachments.map((attachment) => {
    const isDownloading = isPending && attachment === requestedAttachment;
    return (
      <Pill
        key={attachment.storagePath}
        icon={isDownloading ? Download : Paperclip}
        isActive={isDownloading}
        label={describeFile(attachment)}
        onPress={() => openAttachment(attachment)}
      />
    );
  });
  return <MessageBubble message={message} attachments={attachments} />;
}

function FailureActions({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {entry.isRejected && (
        <Text variant="caption" color="danger" style={{ textAlign: 'right' }}>
          {t(entry.attachments.length > 0 ? 'mailbox.rejectedWithFiles' : 'mailbox.rejected')}
        </Text>
      )}
      <PillGroup>
        <Pill icon={Trash2} label={t('common.delete')} onPress={() => setIsConfirming(true)} />
        <Pill
          icon={RefreshCw}
          label={t('mailbox.retry')}
          isActive
          onPress={() => retryEntry(entry).catch(showErrorToast)}
        />
      </PillGroup>
      {isConfirming && (
        <ConfirmSheet
          title={t('mailbox.deleteQuestion')}
          text={t('mailbox.deleteText')}
          confirmLabel={t('common.delete')}
          onConfirm={() => discardEntry(entry)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function UnsentMessage({ entry }: { entry: OutboxEntry }): ReactNode {
  return (
    <MessageBubble
      message={{ ...entry, sender: 'member', sentAt: entry.queuedAt }}
      attachments={entry.attachments.map((attachment) => (
        <IconLine key={attachment.localPath} icon={Paperclip}>
          {describeFile(attachment)}
        </IconLine>
      ))}
      footer={entry.sendState === 'failed' && <FailureActions entry={entry} />}
    />
  );
}
