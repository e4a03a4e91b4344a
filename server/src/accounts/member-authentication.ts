import type { App, ServerContext } from '../context';
import { requireBearerToken } from '../http/bearer-authentication';
import { findGrantByAccessToken } from './oidc/grant-store';

declare module 'fastify' {
  interface FastifyRequest {
    /** The internal `members.id`. Set on member routes only. */
    memberId: string;
    /** The sign-in that the access token belongs to. Set on member routes only. */
    grantId: string;
  }
}

export function requireMember(scope: App, { pool }: ServerContext): void {
  scope.decorateRequest('memberId', '');
  scope.decorateRequest('grantId', '');
  requireBearerToken(scope, 'memberToken', async (token, request) => {
    const grant = await findGrantByAccessToken(pool, token);
    if (!grant) return false;
    request.memberId = grant.memberId;
    request.grantId = grant.grantId;
    return true;
  });
}
