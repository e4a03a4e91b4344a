import { uuidParamsSchema } from '@chamberline/contract/fields';
import { messageSchema } from '@chamberline/contract/mailbox';
import {
  newOfficeMessageSchema,
  newOfficeThreadSchema,
  officeThreadListSchema,
  officeThreadQuerySchema,
  officeThreadSchema,
  threadUpdateSchema,
} from '@chamberline/contract/office/mailbox';
import type { App, ServerContext } from '../context';
import { registerReadRoutes } from './read-routes';
import { sendOfficeReply, startOfficeThread } from './send-message';
import { getThread, listOfficeThreads, setThreadState } from './thread-store';

export function registerOfficeRoutes(app: App, context: ServerContext): void {
  const { database, settings } = context;
  registerReadRoutes(app, database, '/office', () => 'office');

  app.get(
    '/office/threads',
    { schema: { querystring: officeThreadQuerySchema, response: { 200: officeThreadListSchema } } },
    ({ query }) => listOfficeThreads(database, query),
  );

  app.post(
    '/office/threads',
    {
      schema: {
        body: newOfficeThreadSchema,
        response: { 200: officeThreadSchema, 201: officeThreadSchema },
      },
    },
    async ({ body }, reply) => {
      const { thread, isNew } = await startOfficeThread(context, body, settings.MAILBOX_TOPICS);
      return reply.status(isNew ? 201 : 200).send(thread);
    },
  );

  app.get(
    '/office/threads/:id',
    { schema: { params: uuidParamsSchema, response: { 200: officeThreadSchema } } },
    ({ params }) => getThread(database, 'office', params.id),
  );

  app.patch(
    '/office/threads/:id',
    {
      schema: {
        params: uuidParamsSchema,
        body: threadUpdateSchema,
        response: { 200: officeThreadSchema },
      },
    },
    ({ params, body }) => setThreadState(database, params.id, body.state),
  );

  app.post(
    '/office/threads/:id/messages',
    {
      schema: {
        params: uuidParamsSchema,
        body: newOfficeMessageSchema,
        response: { 200: messageSchema, 201: messageSchema },
      },
    },
    async ({ params, body }, reply) => {
      const { message, isNew } = await sendOfficeReply(context, params.id, body);
      return reply.status(isNew ? 201 : 200).send(message);
    },
  );
}
