import { OIDC_CLIENT_ID } from '@chamberline/contract/accounts';
import { z } from 'zod';
import { emptyReplySchema, sendRequest } from './http-client';

// These calls use our client because those of expo-auth-session have no timeout.

const discoverySchema = z.object({
  authorization_endpoint: z.string(),
  token_endpoint: z.string(),
  revocation_endpoint: z.string(),
});
type Discovery = z.infer<typeof discoverySchema>;

const tokensSchema = z
  .object({ access_token: z.string(), refresh_token: z.string() })
  .transform((reply) => ({ accessToken: reply.access_token, refreshToken: reply.refresh_token }));
export type Tokens = z.infer<typeof tokensSchema>;

export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export function fetchDiscovery(): Promise<Discovery> {
  return sendRequest(discoverySchema, { url: '/.well-known/openid-configuration' });
}

async function postForm<Reply>(
  endpointName: keyof Discovery,
  replySchema: z.ZodType<Reply>,
  fields: Record<string, string>,
): Promise<Reply> {
  const discovery = await fetchDiscovery();
  return sendRequest(replySchema, {
    method: 'POST',
    url: discovery[endpointName],
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    data: new URLSearchParams({ client_id: OIDC_CLIENT_ID, ...fields }).toString(),
  });
}

export function exchangeCode(grant: AuthorizationGrant): Promise<Tokens> {
  return postForm('token_endpoint', tokensSchema, {
    grant_type: 'authorization_code',
    code: grant.code,
    code_verifier: grant.codeVerifier,
    redirect_uri: grant.redirectUri,
  });
}

export function refreshTokens(refreshToken: string): Promise<Tokens> {
  return postForm('token_endpoint', tokensSchema, {
    grant_type: 'refresh_token',
    refresh_token: refreshToken,
  });
}

/** Also makes the server forget the push token of that sign-in. */
export function revokeRefreshToken(refreshToken: string): Promise<void> {
  return postForm('revocation_endpoint', emptyReplySchema, {
    token: refreshToken,
    token_type_hint: 'refresh_token',
  });
}
