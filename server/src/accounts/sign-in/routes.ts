import { OIDC_CLIENT_ID, OIDC_SCOPES } from '@chamberline/contract/accounts';
import { emailSchema } from '@chamberline/contract/fields';
import formBody from '@fastify/formbody';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Interaction, default as Provider } from 'oidc-provider';
import { z } from 'zod';
import type { App, ServerContext } from '../../context';
import { isDatabaseUnavailable } from '../../database/errors';
import { getStrictRateLimit } from '../../http/rate-limits';
import type { Settings } from '../../settings';
import { selectLanguage } from '../language';
import { createGrant } from '../oidc/grant-store';
import { findLatestCodeRequest, redeemCode, requestCode } from './codes';
import { createPageHeaders } from './page-layout';
import { type FormContext, renderCodePage, renderEmailPage, renderErrorPage } from './pages';
import { getSignInPath, SIGN_IN_ROUTE } from './paths';

const EMAIL_ROUTE = `${SIGN_IN_ROUTE}/:interactionId`;
const CODE_ROUTE = `${EMAIL_ROUTE}/code`;
const MAX_FORM_BYTES = 4096;

const formFieldSchema = z
  .string()
  .catch('')
  .transform((text) => text.replace(/\s/g, '').toLowerCase());

function configurePageScope(scope: App, settings: Settings): void {
  const pageHeaders = createPageHeaders(settings);
  scope.addHook('onSend', async (_request, reply) => {
    reply.headers(pageHeaders);
  });
  scope.setErrorHandler<FastifyError>((error, request, reply) => {
    const statusCode = isDatabaseUnavailable(error) ? 503 : (error.statusCode ?? 500);
    if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
    const language = selectLanguage(undefined, request.headers['accept-language']);
    return reply.status(statusCode).send(renderErrorPage({ settings, language }, statusCode));
  });
}

/** The app is the chamber's own, so there is no consent step: the grant comes with the login. */
async function finishInteraction(
  provider: Provider,
  reply: FastifyReply,
  accountId: string,
  grantId: string,
): Promise<FastifyReply> {
  const grant = new provider.Grant({ accountId, clientId: OIDC_CLIENT_ID });
  grant.jti = grantId;
  grant.addOIDCScope(OIDC_SCOPES.join(' '));
  await grant.save();
  const result = { login: { accountId, remember: false }, consent: { grantId } };
  const resumeUrl = await provider.interactionResult(reply.request.raw, reply.raw, result);
  return reply.redirect(resumeUrl, 303);
}

/** `scope` must hold no other routes, because it answers in HTML, errors included. */
export async function registerSignInRoutes(
  scope: App,
  context: ServerContext,
  provider: Provider,
): Promise<void> {
  const { database, settings } = context;
  const config = { rateLimit: getStrictRateLimit(settings) };
  await scope.register(formBody, { bodyLimit: MAX_FORM_BYTES });
  configurePageScope(scope, settings);

  /** Throws a 400 error unless the request has the signed cookie of a pending interaction. */
  async function loadInteraction(
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<{ interaction: Interaction; form: FormContext }> {
    const interaction = await provider.interactionDetails(request.raw, reply.raw);
    const { uid, params } = interaction;
    const language = selectLanguage(params.ui_locales, request.headers['accept-language']);
    return { interaction, form: { settings, language, signInPath: getSignInPath(settings, uid) } };
  }

  scope.get(EMAIL_ROUTE, { schema: { hide: true } }, async (request, reply) => {
    const { form } = await loadInteraction(request, reply);
    return renderEmailPage(form);
  });

  scope.post(
    EMAIL_ROUTE,
    { config, schema: { hide: true, body: z.object({ email: formFieldSchema }) } },
    async (request, reply) => {
      const { interaction, form } = await loadInteraction(request, reply);
      const { email } = request.body;
      if (!emailSchema.safeParse(email).success) {
        return reply.status(400).send(renderEmailPage(form, email, 'invalidEmail'));
      }
      const outcome = await requestCode(context, interaction.uid, email, form.language);
      if (outcome === 'tooManyCodes') {
        return reply.status(429).send(renderEmailPage(form, email, outcome));
      }
      return reply.redirect(`${form.signInPath}/code`, 303);
    },
  );

  scope.get(CODE_ROUTE, { schema: { hide: true } }, async (request, reply) => {
    const { interaction, form } = await loadInteraction(request, reply);
    const codeRequest = await findLatestCodeRequest(database, interaction.uid);
    if (!codeRequest) return reply.redirect(form.signInPath, 303);
    return renderCodePage(form, codeRequest.email);
  });

  scope.post(
    CODE_ROUTE,
    { config, schema: { hide: true, body: z.object({ code: formFieldSchema }) } },
    async (request, reply) => {
      const { interaction, form } = await loadInteraction(request, reply);
      // After a double tap, the browser discards the reply to the submission that used the code.
      if (interaction.result?.login) return reply.redirect(interaction.returnTo, 303);
      const codeRequest = await findLatestCodeRequest(database, interaction.uid);
      if (!codeRequest) return reply.redirect(form.signInPath, 303);

      const { code } = request.body;
      if (!/^\d{6}$/.test(code)) {
        return reply.status(400).send(renderCodePage(form, codeRequest.email, 'malformedCode'));
      }
      const result = await redeemCode(context, codeRequest.id, code);
      if ('error' in result) {
        return reply.status(400).send(renderCodePage(form, codeRequest.email, result.error));
      }
      const grantId = await createGrant(database, result.member.id, form.language);
      return finishInteraction(provider, reply, result.member.recordId, grantId);
    },
  );
}
