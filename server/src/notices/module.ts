import { uuidParamsSchema } from '@chamberline/contract/fields';
import { pageQuerySchema } from '@chamberline/contract/lists';
import { newNoticeSchema, noticeListSchema, noticeSchema } from '@chamberline/contract/notices';
import {
  noticeDecisionSchema,
  officeNoticeListSchema,
  officeNoticeQuerySchema,
  officeNoticeSchema,
} from '@chamberline/contract/office/notices';
import type { ServerModule } from '../context';
import { decideNotice } from './decide-notice';
import { fileNotice } from './file-notice';
import { getNotice, listNotices } from './notice-queries';

export const noticesModule: ServerModule = {
  registerMemberRoutes(app, context) {
    app.post(
      '/notices',
      { schema: { body: newNoticeSchema, response: { 200: noticeSchema, 201: noticeSchema } } },
      async (request, reply) => {
        const { notice, isCreated } = await fileNotice(context, request.memberId, request.body);
        return reply.status(isCreated ? 201 : 200).send(notice);
      },
    );
    app.get(
      '/notices',
      { schema: { querystring: pageQuerySchema, response: { 200: noticeListSchema } } },
      ({ query, memberId }) => listNotices(context.database, { page: query.page, memberId }),
    );
    app.get(
      '/notices/:id',
      { schema: { params: uuidParamsSchema, response: { 200: noticeSchema } } },
      ({ params, memberId }) => getNotice(context.database, { id: params.id, memberId }),
    );
  },

  registerOfficeRoutes(app, context) {
    app.get(
      '/office/notices',
      {
        schema: { querystring: officeNoticeQuerySchema, response: { 200: officeNoticeListSchema } },
      },
      (request) => listNotices(context.database, request.query),
    );
    app.post(
      '/office/notices/:id/decision',
      {
        schema: {
          params: uuidParamsSchema,
          body: noticeDecisionSchema,
          response: { 200: officeNoticeSchema },
        },
      },
      (request) => decideNotice(context, request.params.id, request.body),
    );
  },
};
