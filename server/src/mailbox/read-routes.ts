import { uuidParamsSchema } from '@chamberline/contract/fields';
import {
  ATTACHMENT_MIME_TYPES,
  messageListSchema,
  messageQuerySchema,
} from '@chamberline/contract/mailbox';
import contentDisposition from 'content-disposition';
import type { FastifyRequest } from 'fastify';
import type { App } from '../context';
import type { Database } from '../database/connection';
import { openAttachment } from './attachment-store';
import { listMessages } from './message-store';
import type { Principal } from './thread-store';

/** The routes that members and the office share, apart from the prefix and what they may see. */
export function registerReadRoutes(
  app: App,
  database: Database,
  prefix: '' | '/office',
  getPrincipal: (request: FastifyRequest) => Principal,
): void {
  app.get(
    `${prefix}/threads/:id/messages`,
    {
      schema: {
        params: uuidParamsSchema,
        querystring: messageQuerySchema,
        response: { 200: messageListSchema },
      },
    },
    (request) => listMessages(database, getPrincipal(request), request.params.id, request.query),
  );

  app.get(
    `${prefix}/attachments/:id`,
    { schema: { params: uuidParamsSchema, produces: ATTACHMENT_MIME_TYPES } },
    async (request, reply) => {
      const download = await openAttachment(database, getPrincipal(request), request.params.id);
      const fallback = download.fileName.replace(/[^ -~]/gu, '_');
      return reply
        .type(download.mimeType)
        .header('content-length', download.sizeBytes)
        .header('content-disposition', contentDisposition(download.fileName, { fallback }))
        .header('content-security-policy', "default-src 'none'; sandbox")
        .send(download.content);
    },
  );
}
