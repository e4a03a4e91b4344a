import type { App } from '../context';
import { requireBearerToken } from '../http/bearer-authentication';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on member routes only. */
    memberId: string;
  }
}

export function requireMember(scope: App): void {
  scope.decorateRequest('memberId', '');
  requireBearerToken(scope, 'memberToken', async () => false);
}
