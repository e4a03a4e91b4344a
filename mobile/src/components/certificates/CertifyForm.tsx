import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ErrorCallout } from '@/components/feedback/Callout';
import { TextField } from '@/components/forms/TextField';
import { Button, Column, SegmentedControl } from '@/components/ui';
import { Search, ShieldCheck } from '@/components/ui/icons';
import { useCertify, useVerify } from '@/lib/hooks/use-certificates';
import { useDraftForm } from '@/lib/hooks/use-draft-form';
import { getReceiptPath } from '@/lib/paths';
import { certifyFormSchema } from './certify-form-schema';
import { CertifyFileField } from './CertifyFileField';
import { VerificationResult } from './VerificationResult';

const SOURCES = ['file', 'text'] as const;
const EMPTY_FORM = { source: 'file', file: null, text: '', label: '' } as const;

export function CertifyForm(): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, clearDraft } = useDraftForm(
    'certify',
    certifyFormSchema,
    EMPTY_FORM,
  );
  const source = useController({ control, name: 'source' }).field;
  const file = useController({ control, name: 'file' });
  const text = useWatch({ control, name: 'text' });
  const selectedFile = source.value === 'file' ? file.field.value : null;
  const data = selectedFile ?? text;

  const certification = useCertify();
  const { reset: resetVerification, ...verification } = useVerify();
  // A verdict must never stay on screen beside other data than it was given for.
  useEffect(() => resetVerification(), [resetVerification, source.value, selectedFile?.uri, text]);

  const verifyData = handleSubmit(() => verification.mutate(data));
  const certifyData = handleSubmit(({ label }) =>
    certification.mutate(
      { data, label: label || (selectedFile?.name ?? t('certify.text')) },
      {
        onSuccess({ id }) {
          clearDraft();
          router.push(getReceiptPath(id));
        },
      },
    ),
  );

  return (
    <>
      <SegmentedControl
        segments={SOURCES.map((value) => ({ value, label: t(`certify.${value}`) }))}
        value={source.value}
        onChange={source.onChange}
      />
      {source.value === 'file' ? (
        <CertifyFileField
          file={selectedFile}
          isMissing={file.fieldState.invalid}
          onChange={file.field.onChange}
        />
      ) : (
        <TextField
          control={control}
          name="text"
          label={t('certify.text')}
          hint={t('certify.textHint')}
          multiline
          autoCorrect={false}
          autoCapitalize="none"
        />
      )}
      <TextField control={control} name="label" label={t('certify.label')} />
      <Column gap="md">
        <ErrorCallout error={verification.error ?? certification.error} />
        {verification.isSuccess && <VerificationResult certificate={verification.data} />}
        <Button
          icon={ShieldCheck}
          label={t('certify.submit')}
          isBusy={certification.isPending}
          onPress={certifyData}
        />
        <Button
          variant="outline"
          icon={Search}
          label={t('certify.verify')}
          isBusy={verification.isPending}
          onPress={verifyData}
        />
      </Column>
    </>
  );
}
