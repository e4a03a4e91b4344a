import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import { TextField } from '@/components/forms/TextField';
import { Button, Pill, PillGroup } from '@/components/ui';
import { Send } from '@/components/ui/icons';
import { useDraftForm } from '@/lib/hooks/use-draft-form';
import { queueMessage } from '@/lib/outbox/outbox-entries';
import { getThreadPath } from '@/lib/paths';
import { showErrorToast } from '@/lib/toasts';
import { AttachmentPicker } from './AttachmentPicker';
import { composeFormSchema } from './message-form-schemas';

const EMPTY_MESSAGE = { subject: '', topic: '', body: '', attachments: [] };

export function ComposeForm({ userId, topics }: { userId: string; topics: string[] }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, formState, clearDraft } = useDraftForm(
    `compose/${userId}`,
    composeFormSchema,
    EMPTY_MESSAGE,
  );

  const sendMessage = handleSubmit(async ({ subject, topic, ...message }) => {
    const threadId = randomUUID();
    await queueMessage({ userId, threadId, newThread: { subject, topic }, ...message });
    clearDraft();
    router.replace(getThreadPath(threadId));
  });

  return (
    <>
      <TextField control={control} name="subject" label={t('compose.subject')} />
      <Controller
        control={control}
        name="topic"
        render={({ field, fieldState }) => (
          <Field label={t('compose.topic')} error={fieldState.error && t('compose.topicRequired')}>
            <PillGroup radioLabel={t('compose.topic')}>
              {topics.map((topic) => (
                <Pill
                  key={topic}
                  role="radio"
                  label={topic}
                  aria-checked={topic === field.value}
                  isActive={topic === field.value}
                  onPress={() => field.onChange(topic)}
                />
              ))}
            </PillGroup>
          </Field>
        )}
      />
      <TextField control={control} name="body" label={t('compose.body')} multiline />
      <Controller
        control={control}
        name="attachments"
        render={({ field }) => (
          <Field label={t('compose.attachments')} hint={t('compose.attachmentsHint')}>
            <AttachmentPicker files={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      <Button
        icon={Send}
        label={t('compose.send')}
        isBusy={formState.isSubmitting}
        onPress={() => sendMessage().catch(showErrorToast)}
      />
    </>
  );
}
