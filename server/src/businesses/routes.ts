import {
  businessQuerySchema,
  businessResultListSchema,
  businessSchema,
  suggestionListSchema,
  suggestionQuerySchema,
} from '@chamberline/contract/businesses';
import { recordIdParamsSchema } from '@chamberline/contract/fields';
import type { FastifyReply } from 'fastify';
import type { App, ServerContext } from '../context';
import { NotFoundError } from '../http/api-error';
import { findListedBusiness } from './business-queries';
import { LiveDirectory } from './live-directory';

const SUGGESTION_SCHEMA = {
  querystring: suggestionQuerySchema,
  response: { 200: suggestionListSchema },
};

/** Sends JSON that is serialised already, so the route's schema only documents it. */
function sendJson(reply: FastifyReply, body: Buffer): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(body);
}

export function registerBusinessRoutes(app: App, context: ServerContext): void {
  const directory = new LiveDirectory(context);
  // A large directory loads while the other routes already answer. After a failure, the next
  // search loads it again.
  const initialLoad = directory
    .requestRefresh()
    .catch((error) => context.logger.error({ err: error }, 'Loading the business index failed'));
  app.addHook('onClose', () => initialLoad);

  app.get(
    '/businesses',
    { schema: { querystring: businessQuerySchema, response: { 200: businessResultListSchema } } },
    async (request, reply) => sendJson(reply, await directory.searchBusinesses(request.query)),
  );

  app.get(
    '/businesses/:id',
    { schema: { params: recordIdParamsSchema, response: { 200: businessSchema } } },
    async (request) => {
      const business = await findListedBusiness(context.pool, request.params.id);
      if (!business) throw new NotFoundError('Business');
      return business;
    },
  );

  app.get('/trades', { schema: SUGGESTION_SCHEMA }, async ({ query }) => {
    const { tradeMatcher } = await directory.getCurrentIndex();
    return tradeMatcher.suggestTrades(query.q, query.page);
  });

  app.get('/places', { schema: SUGGESTION_SCHEMA }, async ({ query }) => {
    const { placeMatcher } = await directory.getCurrentIndex();
    return placeMatcher.suggestPlaces(query.q, query.page);
  });
}
