import {
  NATIVE_REDIRECT_URI,
  OIDC_CLIENT_ID,
  OIDC_SCOPES,
  SIGN_IN_CALLBACK_PATH,
} from '@chamberline/contract/accounts';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import type { AuthorizationGrant } from '../api/oidc';

/** Resolves to null when the user closes the browser. */
export async function promptForSignIn(
  authorizationEndpoint: string,
  language: string,
): Promise<AuthorizationGrant | null> {
  const redirectUri = makeRedirectUri({ native: NATIVE_REDIRECT_URI, path: SIGN_IN_CALLBACK_PATH });
  const request = new AuthRequest({
    clientId: OIDC_CLIENT_ID,
    scopes: OIDC_SCOPES,
    redirectUri,
    usePKCE: true,
    extraParams: { ui_locales: language },
  });
  // An ephemeral session shares no cookies with Safari, so iOS shows no consent alert.
  const result = await request.promptAsync(
    { authorizationEndpoint },
    { preferEphemeralSession: true },
  );
  if (result.type === 'error') throw new Error(`Authorization failed: ${result.error?.code}`);
  if (result.type !== 'success' || !result.params.code || !request.codeVerifier) return null;
  return { code: result.params.code, codeVerifier: request.codeVerifier, redirectUri };
}
