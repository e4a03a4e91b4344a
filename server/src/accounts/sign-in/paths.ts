import type { Settings } from '../../settings';

export const SIGN_IN_ROUTE = '/oauth/sign-in';
export const ASSETS_ROUTE = '/oauth/assets';

/** Empty unless a proxy serves the API below a path. */
export function getBasePath({ PUBLIC_URL }: Settings): string {
  return new URL(PUBLIC_URL).pathname.replace(/\/$/, '');
}

export function getSignInPath(settings: Settings, interactionId: string): string {
  return `${getBasePath(settings)}${SIGN_IN_ROUTE}/${interactionId}`;
}
