import { errorReplySchema } from '@chamberline/contract/errors';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import type { z } from 'zod';
import manifest from '../../package.json' with { type: 'json' };
import type { App } from '../context';
import type { Settings } from '../settings';
import { getDefaultRateLimit } from './rate-limits';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

async function registerOpenApi(app: App, settings: Settings): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Chamberline API', version: manifest.version },
      servers: [{ url: settings.PUBLIC_URL }],
      components: {
        securitySchemes: {
          memberToken: { type: 'http', scheme: 'bearer' },
          officeToken: { type: 'http', scheme: 'bearer' },
        },
      },
    },
    transform: (route) => {
      const response = { ...(route.schema?.response as object), default: errorReplySchema };
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}

export async function registerHttpPlugins(app: App, settings: Settings): Promise<void> {
  app.setValidatorCompiler(validatorCompiler);
  // Parsing strips every property that the contract does not declare.
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (body) =>
        JSON.stringify(schema.parse(body)),
  );
  // Cross-Origin-Opener-Policy would disconnect the sign-in popup from the window that opened it.
  const setSecurityHeaders = helmet({ crossOriginOpenerPolicy: false });
  // Built once: @fastify/helmet builds this middleware again for each request.
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  await app.register(cors, {
    origin: settings.WEB_APP_URL ? [new URL(settings.WEB_APP_URL).origin] : false,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  await app.register(rateLimit, getDefaultRateLimit(settings));
  await registerOpenApi(app, settings);
}
