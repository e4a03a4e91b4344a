import type { Membership } from '@chamberline/contract/accounts';
import type { NewNotice, Notice } from '@chamberline/contract/notices';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorCallout } from '@/components/feedback/Callout';
import { Button, Column, Section, Text } from '@/components/ui';
import { Send } from '@/components/ui/icons';
import { useFileNotice } from '@/lib/hooks/use-notices';
import { NoticeFacts } from './NoticeFacts';

export interface NoticeReview {
  firm: Membership;
  /** Its id stays the same for every submit, so a retry is one notice. */
  notice: NewNotice;
}

interface NoticeSummaryProps extends NoticeReview {
  onEdit: () => void;
  onFiled: (notice: Notice) => void;
}

export function NoticeSummary({ firm, notice, onEdit, onFiled }: NoticeSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { mutate: fileNotice, isPending, error } = useFileNotice(firm.userId);
  return (
    <>
      <Section title={t('notices.summary')}>
        <Text color="muted">{t(`${notice.kind}.consequence`)}</Text>
        <NoticeFacts notice={{ ...notice, firmName: firm.firmName }} />
      </Section>
      <Column gap="md">
        <ErrorCallout error={error} />
        <Button
          icon={Send}
          label={t('notices.submit')}
          isBusy={isPending}
          onPress={() => fileNotice(notice, { onSuccess: onFiled })}
        />
        <Button variant="outline" label={t('notices.edit')} onPress={onEdit} />
      </Column>
    </>
  );
}
