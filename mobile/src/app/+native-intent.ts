import { SIGN_IN_CALLBACK_PATH } from '@chamberline/contract/accounts';

/**
 * Android also delivers the sign-in redirect as a deep link. The auth session handles it, so the
 * router must stay on the current screen; null means no navigation.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.includes(SIGN_IN_CALLBACK_PATH)) return path;
  return initial ? '/' : null;
}
