import { type Chamber, chamberSchema, healthSchema } from '@chamberline/contract/chamber';
import type { ServerModule } from '../context';
import { ApiError } from '../http/api-error';
import { parseDialNumber } from '../phone/dial-number';

export const chamberModule: ServerModule = {
  registerOpenRoutes(app, { settings, services, pool }) {
    const chamber: Chamber = {
      name: settings.CHAMBER_NAME,
      phone: settings.CHAMBER_PHONE,
      dial: parseDialNumber(settings.CHAMBER_PHONE, settings.CHAMBER_COUNTRY),
      email: settings.CHAMBER_EMAIL,
      timeZone: settings.CHAMBER_TIME_ZONE,
      mailboxTopics: settings.MAILBOX_TOPICS,
      services: { certification: services.ledger !== null, push: services.pushSender !== null },
    };
    app.get('/chamber', { schema: { response: { 200: chamberSchema } } }, async () => chamber);

    app.get('/health', { schema: { response: { 200: healthSchema } } }, async () => {
      await pool.query('select 1').catch(() => {
        throw new ApiError(503, 'database_unavailable', 'The database is unavailable');
      });
      return { status: 'ok' as const };
    });
  },
};
