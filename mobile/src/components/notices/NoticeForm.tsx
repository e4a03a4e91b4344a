import type { Account, Membership } from '@chamberline/contract/accounts';
import { getLocalTime } from '@chamberline/contract/local-time';
import {
  getEffectiveDateRange,
  getFilingRestriction,
  isDateInRange,
} from '@chamberline/contract/notice-rules';
import { newNoticeSchema, type Notice, type NoticeKind } from '@chamberline/contract/notices';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DateInput } from '@/components/forms/DateInput';
import { Field } from '@/components/forms/Field';
import { TextField } from '@/components/forms/TextField';
import { FirmPicker } from '@/components/services/FirmPicker';
import { Button, Text } from '@/components/ui';
import { formatPlainDate } from '@/lib/format/dates';
import { useCurrentMinute } from '@/lib/hooks/use-current-minute';
import { useDraftForm } from '@/lib/hooks/use-draft-form';
import { getNoticePath } from '@/lib/paths';
import { type NoticeReview, NoticeSummary } from './NoticeSummary';

interface NoticeFormProps {
  kind: NoticeKind;
  account: Account;
  timeZone: string;
}

export function NoticeForm({
  kind,
  account: { user, memberships },
  timeZone,
}: NoticeFormProps): ReactNode {
  const { t } = useTranslation();
  const [review, setReview] = useState<NoticeReview | null>(null);
  const now = new Date(useCurrentMinute());
  const dateRange = getEffectiveDateRange(now, timeZone);
  const formSchema = z.object({
    firmId: z.string(),
    effectiveDate: newNoticeSchema.shape.effectiveDate.refine((date) =>
      isDateInRange(date, dateRange),
    ),
    reason: newNoticeSchema.shape.reason,
  });
  const emptyForm = { firmId: '', effectiveDate: getLocalTime(now, timeZone).date, reason: '' };
  const { control, handleSubmit, clearDraft } = useDraftForm(
    `${kind}/${user.id}`,
    formSchema,
    emptyForm,
  );
  const firmIdField = useController({ control, name: 'firmId' }).field;
  const date = useController({ control, name: 'effectiveDate' });
  const eligibleFirms = memberships.filter((membership) => !getFilingRestriction(membership, kind));
  const firm = eligibleFirms.find(({ firmId }) => firmId === firmIdField.value) ?? eligibleFirms[0];

  function getDisabledReason(membership: Membership): string | null {
    const restriction = getFilingRestriction(membership, kind);
    return restriction && t(`errorCodes.${restriction}`);
  }

  function openFiledNotice({ id }: Notice): void {
    clearDraft();
    router.replace(getNoticePath(id));
  }

  if (review)
    return <NoticeSummary {...review} onEdit={() => setReview(null)} onFiled={openFiledNotice} />;

  const dateError = t('notices.dateOutOfRange', {
    from: formatPlainDate(dateRange.minDate),
    to: formatPlainDate(dateRange.maxDate),
  });
  return (
    <>
      <Text color="muted">{t(`${kind}.intro`)}</Text>
      <FirmPicker
        memberships={memberships}
        selectedFirmId={firm?.firmId}
        onSelect={firmIdField.onChange}
        getDisabledReason={getDisabledReason}
      />
      {firm && (
        <>
          <Field
            label={t('notices.effectiveDate')}
            hint={t('notices.dateHint')}
            error={date.fieldState.error && dateError}
          >
            <DateInput
              accessibleName={t('notices.effectiveDate')}
              value={date.field.value}
              onChange={date.field.onChange}
              {...dateRange}
            />
          </Field>
          <TextField
            control={control}
            name="reason"
            label={t('notices.optionalReason')}
            multiline
          />
          <Button
            label={t('notices.continue')}
            onPress={handleSubmit((values) =>
              setReview({
                firm,
                notice: { ...values, id: randomUUID(), firmId: firm.firmId, kind },
              }),
            )}
          />
        </>
      )}
    </>
  );
}
