import type { FastifyReply, FastifyRequest, HTTPMethods } from 'fastify';
import type Provider from 'oidc-provider';
import type { App } from '../../context';
import { OIDC_ROUTES } from './provider';

const PROVIDER_ROUTES: [HTTPMethods[], string][] = [
  [['GET'], '/.well-known/openid-configuration'],
  [['GET'], OIDC_ROUTES.authorization],
  [['GET'], `${OIDC_ROUTES.authorization}/:interactionId`],
  [['GET'], OIDC_ROUTES.jwks],
  [['GET', 'POST'], OIDC_ROUTES.userinfo],
  [['POST'], OIDC_ROUTES.token],
  [['POST'], OIDC_ROUTES.revocation],
];

/** `scope` must hold no other routes, because it leaves request bodies to the provider. */
export function registerOidcRoutes(scope: App, provider: Provider): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', (_request, _payload, done) => done(null));

  const handleProviderRequest = provider.callback();
  async function forwardRequest(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    reply.hijack();
    await handleProviderRequest(request.raw, reply.raw);
  }

  for (const [method, url] of PROVIDER_ROUTES) {
    scope.route({ method, url, schema: { hide: true }, handler: forwardRequest });
  }
}
