import { pushTokenSchema } from '@chamberline/contract/push';
import type { ServerModule } from '../context';
import { NotFoundError } from '../http/api-error';
import { startJobWorker } from '../jobs/job-worker';
import { deliverPush } from './deliver-push';
import type { PushJob } from './push-queue';
import { deletePushToken, savePushToken } from './push-token-store';

export const pushModule: ServerModule = {
  registerMemberRoutes(app, { database }) {
    app.put('/push-tokens', { schema: { body: pushTokenSchema } }, async (request, reply) => {
      await savePushToken(database, request.grantId, request.body);
      return reply.status(204).send();
    });

    app.delete(
      '/push-tokens/:token',
      { schema: { params: pushTokenSchema.pick({ token: true }) } },
      async ({ memberId, params }, reply) => {
        const wasDeleted = await deletePushToken(database, memberId, params.token);
        if (!wasDeleted) throw new NotFoundError('Push token');
        return reply.status(204).send();
      },
    );
  },

  async startWorkers(context) {
    startJobWorker<PushJob>(context, 'send-push', (job) => deliverPush(context, job));
  },
};
