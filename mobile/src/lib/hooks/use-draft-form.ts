import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useEffect } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { drafts } from '../stores/drafts';

function translateIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_big') return t('forms.tooLong', { limit: Number(issue.maximum) });
  if (issue.input === '') return t('forms.required');
  if (issue.code === 'too_small') return t('forms.tooShort', { limit: Number(issue.minimum) });
  return t('forms.invalid');
}

export type DraftForm<Values extends FieldValues, Output> = UseFormReturn<
  Values,
  unknown,
  Output
> & {
  clearDraft: () => void;
};

/** A validated form whose values survive leaving the screen and signing in again. */
export function useDraftForm<Values extends FieldValues, Output>(
  draftKey: string,
  schema: z.ZodType<Output, Values>,
  emptyValues: NoInfer<Values>,
): DraftForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    defaultValues: (drafts.get(draftKey) ?? emptyValues) as DefaultValues<Values>,
    resolver: zodResolver(schema, { error: translateIssue }),
  });
  const { subscribe, reset } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => drafts.set(draftKey, values),
      }),
    [subscribe, draftKey],
  );

  function clearDraft(): void {
    reset(emptyValues);
    drafts.delete(draftKey);
  }

  return { ...form, clearDraft };
}
