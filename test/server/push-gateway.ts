import Fastify from 'fastify';
import type { ServiceMode } from './smtp-server';

export interface GorushNotification {
  tokens: string[];
  platform: number;
  title: string;
  message: string;
  topic?: string;
  data: { body: { type: string; id: string } };
}

export type PushGateway = Awaited<ReturnType<typeof startPushGateway>>;

/** Answers as Gorush does in sync mode: 200, with each failed delivery in `logs`. */
export async function startPushGateway({ enabledPlatforms = [1, 2] } = {}) {
  const notifications: GorushNotification[] = [];
  const errorsByToken = new Map<string, string>();
  let mode: ServiceMode = 'accept';

  const app = Fastify({ forceCloseConnections: true });
  app.post<{ Body: { notifications: GorushNotification[] } }>('/api/push', ({ body }, reply) => {
    if (mode === 'hang') return reply;
    if (mode === 'refuse') return reply.status(503).send();

    const enabled = body.notifications.filter(({ platform }) =>
      enabledPlatforms.includes(platform),
    );
    const logs = [];
    for (const notification of enabled) {
      const errors = notification.tokens.flatMap((token) => errorsByToken.get(token) ?? []);
      logs.push(...errors.map((error) => ({ type: 'failed-push', error })));
      if (errors.length === 0) notifications.push(notification);
    }
    return reply.send({ success: 'ok', counts: enabled.length, logs });
  });

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    notifications,
    errorsByToken,
    setMode(nextMode: ServiceMode) {
      mode = nextMode;
    },
    stop: () => app.close(),
  };
}
