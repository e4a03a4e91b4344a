import {
  NATIVE_REDIRECT_URI,
  OIDC_CLIENT_ID,
  OIDC_SCOPES,
  SIGN_IN_CALLBACK_PATH,
} from '@chamberline/contract/accounts';
import Provider, { type Account, type Configuration } from 'oidc-provider';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { isDatabaseUnavailable } from '../../database/errors';
import { selectLanguage } from '../language';
import { createPageHeaders } from '../sign-in/page-layout';
import { renderErrorPage } from '../sign-in/pages';
import { getBasePath, getSignInPath } from '../sign-in/paths';
import { createAdapter } from './adapters';
import { GRANT_TTL_SECONDS } from './grant-store';
import { loadSigningKey } from './signing-key';

const HOUR_SECONDS = 60 * 60;

export const OIDC_ROUTES = {
  authorization: '/oauth/authorize',
  token: '/oauth/token',
  revocation: '/oauth/revoke',
  userinfo: '/oauth/userinfo',
  jwks: '/oauth/jwks',
};

const PROTOCOL_CONFIGURATION: Configuration = {
  clients: [
    {
      client_id: OIDC_CLIENT_ID,
      application_type: 'native',
      token_endpoint_auth_method: 'none',
      grant_types: ['authorization_code', 'refresh_token'],
      redirect_uris: [NATIVE_REDIRECT_URI],
    },
  ],
  clientAuthMethods: ['none'],
  responseTypes: ['code'],
  pkce: { required: () => true },
  scopes: OIDC_SCOPES,
  claims: { email: ['email', 'email_verified'] },
  conformIdTokenClaims: false,
  routes: OIDC_ROUTES,
  features: {
    revocation: {
      enabled: true,
      allowedPolicy: (_koaContext, client, token) => token.clientId === client.clientId,
    },
    devInteractions: { enabled: false },
    dPoP: { enabled: false },
    pushedAuthorizationRequests: { enabled: false },
    resourceIndicators: { enabled: false },
    rpInitiatedLogout: { enabled: false },
  },
  // Whatever the request's prompt and scope, tokens must outlive the browser's session.
  issueRefreshToken: () => true,
  expiresWithSession: () => false,
  rotateRefreshToken: true,
  ttl: {
    AccessToken: HOUR_SECONDS,
    IdToken: HOUR_SECONDS,
    Interaction: HOUR_SECONDS,
    Session: HOUR_SECONDS,
    Grant: GRANT_TTL_SECONDS,
    RefreshToken: GRANT_TTL_SECONDS,
  },
};

async function findAccount(database: Database, subject: string): Promise<Account | undefined> {
  const member = await database
    .selectFrom('members')
    .select('email')
    .where('recordId', '=', subject)
    .where('removedAt', 'is', null)
    .executeTakeFirst();
  if (!member) return undefined;
  return {
    accountId: subject,
    claims: () => ({ sub: subject, email: member.email, email_verified: true }),
  };
}

/** The provider builds its URLs from request headers. They must follow PUBLIC_URL instead. */
function applyPublicUrl(provider: Provider, settings: ServerContext['settings']): void {
  const { host, protocol } = new URL(settings.PUBLIC_URL);
  provider.proxy = true;
  provider.use((koaContext, next) => {
    koaContext.headers['x-forwarded-host'] = host;
    koaContext.headers['x-forwarded-proto'] = protocol.replace(':', '');
    koaContext.mountPath = getBasePath(settings);
    return next();
  });
}

/** Without prompt=consent the provider drops offline_access, and refuses a refresh that names it. */
function applyDefaultPrompt(provider: Provider): void {
  provider.use((koaContext, next) => {
    if (koaContext.path === OIDC_ROUTES.authorization) {
      koaContext.query = { prompt: 'consent', ...koaContext.query };
    }
    return next();
  });
}

export async function createOidcProvider(context: ServerContext): Promise<Provider> {
  const { database, settings, logger } = context;
  const { WEB_APP_URL } = settings;
  const provider = new Provider(settings.PUBLIC_URL, {
    ...PROTOCOL_CONFIGURATION,
    adapter: (model) => createAdapter(database, model),
    jwks: { keys: [await loadSigningKey(database)] },
    cookies: { keys: [settings.AUTH_SECRET] },
    findAccount: (_koaContext, subject) => findAccount(database, subject),
    interactions: { url: (_koaContext, { uid }) => getSignInPath(settings, uid) },
    clientBasedCORS: (_koaContext, origin) =>
      WEB_APP_URL !== undefined && origin === new URL(WEB_APP_URL).origin,
    renderError(koaContext) {
      const { query, headers, status } = koaContext;
      const language = selectLanguage(query.ui_locales, headers['accept-language']);
      koaContext.set(createPageHeaders(settings));
      koaContext.body = renderErrorPage({ settings, language }, status);
    },
  });
  applyPublicUrl(provider, settings);
  applyDefaultPrompt(provider);

  // As a registered URI of a native client, a loopback WEB_APP_URL would match on every port, and
  // one on 127.0.0.2 would be rejected.
  const redirectUris = [NATIVE_REDIRECT_URI];
  if (WEB_APP_URL) redirectUris.push(`${WEB_APP_URL}/${SIGN_IN_CALLBACK_PATH}`);
  provider.Client.prototype.redirectUriAllowed = (uri) => redirectUris.includes(uri);

  provider.on('server_error', (koaContext, error) => {
    logger.error({ err: error }, 'Request failed');
    if (isDatabaseUnavailable(error)) koaContext.status = 503;
  });
  return provider;
}
