import type { FastifyRequest } from 'fastify';
import type { App } from '../context';
import { ApiError } from './api-error';

export type SecuritySchemeName = 'memberToken' | 'officeToken';

/** Guards every route of `scope` before its body is read, and marks it in the OpenAPI document. */
export function requireBearerToken(
  scope: App,
  schemeName: SecuritySchemeName,
  verifyToken: (token: string, request: FastifyRequest) => Promise<boolean>,
): void {
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ [schemeName]: [] }] };
  });
  scope.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  // The rate limit is a route-level onRequest hook, so it counts rejected tokens too.
  scope.addHook('preParsing', async (request, reply) => {
    const token = /^Bearer +(\S.*)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (token && (await verifyToken(token, request))) return;
    reply.header('www-authenticate', 'Bearer');
    throw new ApiError(401, 'unauthorized', 'The bearer token is missing, invalid or expired');
  });
}
