import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { FieldError } from '@/components/forms/Field';
import { TextBox } from '@/components/forms/TextBox';
import { Column, IconButton, Row } from '@/components/ui';
import { Paperclip, Send } from '@/components/ui/icons';
import { useDraftForm } from '@/lib/hooks/use-draft-form';
import { queueMessage } from '@/lib/outbox/outbox-entries';
import { showErrorToast } from '@/lib/toasts';
import { AttachmentPicker } from './AttachmentPicker';
import { replyFormSchema } from './message-form-schemas';

const EMPTY_REPLY = { body: '', attachments: [] };

export function ReplyBox({ userId, threadId }: { userId: string; threadId: string }): ReactNode {
  const { t } = useTranslation();
  const [isAttaching, setIsAttaching] = useState(false);
  const { control, handleSubmit, formState, clearDraft } = useDraftForm(
    `reply/${userId}/${threadId}`,
    replyFormSchema,
    EMPTY_REPLY,
  );
  const body = useController({ control, name: 'body' });
  const attachments = useController({ control, name: 'attachments' }).field;

  const sendReply = handleSubmit(async (message) => {
    await queueMessage({ userId, threadId, newThread: null, ...message });
    clearDraft();
    setIsAttaching(false);
  });

  return (
    <Column gap="sm">
      {(isAttaching || attachments.value.length > 0) && (
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.limitedHeight}>
          <AttachmentPicker files={attachments.value} onChange={attachments.onChange} />
        </ScrollView>
      )}
      <Row gap="sm">
        <Column fill>
          <TextBox
            multiline
            accessibleName={t('mailbox.reply')}
            placeholder={t('mailbox.replyPlaceholder')}
            value={body.field.value}
            onChangeText={body.field.onChange}
            isInvalid={body.fieldState.invalid}
            trailing={
              <IconButton
                icon={Paperclip}
                accessibleName={t('compose.attachments')}
                onPress={() => setIsAttaching(!isAttaching)}
              />
            }
            style={styles.limitedHeight}
          />
        </Column>
        <IconButton
          icon={Send}
          tone="solid"
          size={48}
          accessibleName={t('compose.send')}
          isBusy={formState.isSubmitting}
          onPress={() => sendReply().catch(showErrorToast)}
        />
      </Row>
      <FieldError message={body.fieldState.error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({ limitedHeight: { maxHeight: 140 } });
