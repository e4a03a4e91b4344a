import { uuidParamsSchema } from '@chamberline/contract/fields';
import { pushTokenSchema } from '@chamberline/contract/push';
import type { App, ServerContext } from '@chamberline/server/context';
import { listMessages } from '@chamberline/server/mailbox/message-store';
import { listOfficeThreads } from '@chamberline/server/mailbox/thread-store';
import { listNotices } from '@chamberline/server/notices/notice-queries';
import formBody from '@fastify/formbody';
import type { StandInServices } from '../stand-ins/services';
import { type DeskContent, renderDeskPage } from './page';

const MAX_MAIL_COUNT = 20;

const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'cache-control': 'no-store',
  'content-security-policy':
    "default-src 'none'; style-src 'self' 'unsafe-inline'; font-src 'self'; img-src data:",
};

/** Each form posts its fields on to an office route. */
const FORWARDED_ROUTES = ['/threads/:id/messages', '/notices/:id/decision'];

async function loadDeskContent(
  { database }: ServerContext,
  { mailer }: StandInServices,
): Promise<DeskContent> {
  const threadPage = await listOfficeThreads(database, { page: 1, unanswered: false });
  const threads = [];
  for (const thread of threadPage.items) {
    const newest = await listMessages(database, 'office', thread.id, { page: 1, order: 'newest' });
    threads.push({ ...thread, messages: newest.items.toReversed() });
  }
  const noticePage = await listNotices(database, { page: 1, status: 'submitted' });
  const mails = mailer.sentMails.slice(-MAX_MAIL_COUNT).reverse();
  return { mails, threads, notices: noticePage.items };
}

function registerRoutes(scope: App, context: ServerContext, standIns: StandInServices): void {
  scope.get('/dev', { schema: { hide: true } }, async (_request, reply) => {
    const content = await loadDeskContent(context, standIns);
    return reply.headers(PAGE_HEADERS).send(renderDeskPage(content));
  });

  for (const route of FORWARDED_ROUTES) {
    const schema = { hide: true, params: uuidParamsSchema };
    scope.post(`/dev${route}`, { schema }, async ({ params, body }, reply) => {
      const response = await scope.inject({
        method: 'POST',
        url: `/office${route.replace(':id', params.id)}`,
        headers: { authorization: `Bearer ${context.settings.OFFICE_TOKEN}` },
        payload: { ...(body as object) },
      });
      if (response.statusCode < 400) return reply.redirect('/dev', 303);
      const content = await loadDeskContent(context, standIns);
      const page = renderDeskPage(content, response.json().error.message);
      return reply.status(response.statusCode).headers(PAGE_HEADERS).send(page);
    });
  }

  // The development app polls this route in place of receiving pushes.
  scope.get(
    '/dev/pushes/:token',
    {
      logLevel: 'silent',
      config: { rateLimit: false },
      schema: { hide: true, params: pushTokenSchema.pick({ token: true }) },
    },
    ({ params }, reply) =>
      reply.header('cache-control', 'no-store').send(standIns.pushSender.takePushes(params.token)),
  );
}

/** Serves the page at /dev on which a developer reads the sent mail and plays the office. */
export async function registerStaffDesk(
  app: App,
  context: ServerContext,
  standIns: StandInServices,
): Promise<void> {
  await app.register(async (scope: App) => {
    await scope.register(formBody);
    registerRoutes(scope, context, standIns);
  });
}
