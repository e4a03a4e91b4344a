import { uuidParamsSchema } from '@chamberline/contract/fields';
import { pageQuerySchema } from '@chamberline/contract/lists';
import {
  messageSchema,
  newMessageSchema,
  newThreadSchema,
  threadListSchema,
  threadSchema,
} from '@chamberline/contract/mailbox';
import type { App, ServerContext } from '../context';
import { registerMessageFormParser, uploadedFilesSchema } from './message-form';
import { registerReadRoutes } from './read-routes';
import { sendReply, startThread } from './send-message';
import { getThread, listMemberThreads, markThreadRead } from './thread-store';

async function registerSendRoutes(scope: App, context: ServerContext): Promise<void> {
  await registerMessageFormParser(scope);
  const { MAILBOX_TOPICS } = context.settings;

  scope.post(
    '/threads',
    {
      schema: {
        consumes: ['multipart/form-data'],
        body: newThreadSchema.extend({ attachments: uploadedFilesSchema }),
        response: { 200: threadSchema, 201: threadSchema },
      },
    },
    async ({ memberId, body }, reply) => {
      const input = { ...body, sender: 'member' as const };
      const { thread, isNew } = await startThread(context, memberId, input, MAILBOX_TOPICS);
      return reply.status(isNew ? 201 : 200).send(thread);
    },
  );

  scope.post(
    '/threads/:id/messages',
    {
      schema: {
        consumes: ['multipart/form-data'],
        params: uuidParamsSchema,
        body: newMessageSchema.extend({ attachments: uploadedFilesSchema }),
        response: { 200: messageSchema, 201: messageSchema },
      },
    },
    async ({ memberId, params, body }, reply) => {
      const input = { ...body, sender: 'member' as const };
      const { message, isNew } = await sendReply(context, { memberId }, params.id, input);
      return reply.status(isNew ? 201 : 200).send(message);
    },
  );
}

export async function registerMemberRoutes(app: App, context: ServerContext): Promise<void> {
  const { database } = context;
  await app.register((scope: App) => registerSendRoutes(scope, context), {
    // At trace level, @fastify/multipart logs these options, which include the bearer token.
    logSerializers: { busboyOptions: () => '[omitted]' },
  });
  registerReadRoutes(app, database, '', ({ memberId }) => ({ memberId }));

  app.get(
    '/threads',
    { schema: { querystring: pageQuerySchema, response: { 200: threadListSchema } } },
    ({ memberId, query }) => listMemberThreads(database, memberId, query.page),
  );

  app.get(
    '/threads/:id',
    { schema: { params: uuidParamsSchema, response: { 200: threadSchema } } },
    ({ memberId, params }) => getThread(database, { memberId }, params.id),
  );

  app.post(
    '/threads/:id/read',
    { schema: { params: uuidParamsSchema } },
    async ({ memberId, params }, reply) => {
      await markThreadRead(database, memberId, params.id);
      return reply.status(204).send();
    },
  );
}
