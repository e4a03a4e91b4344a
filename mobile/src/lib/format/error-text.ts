import { onlineManager } from '@tanstack/react-query';
import { t } from 'i18next';
import { en } from '@/locales/en';
import { RequestError } from '../api/request-error';

function isTranslatedCode(code: string): code is keyof typeof en.errorCodes {
  return code in en.errorCodes;
}

/** Returns the text that tells the user what failed and what to do next. */
export function describeError(error: unknown): string {
  if (!(error instanceof RequestError)) return t('errors.unknown');
  if (isTranslatedCode(error.code)) return t(`errorCodes.${error.code}`);
  if (!onlineManager.isOnline()) return t('errors.offline');
  if (error.status === 403) return t('errors.forbidden');
  return t('errors.unreachable');
}
