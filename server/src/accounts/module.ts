import { accountSchema, accountUpdateSchema } from '@chamberline/contract/accounts';
import type { App, ServerModule } from '../context';
import { startJobWorker } from '../jobs/job-worker';
import { registerRecordRoutes } from '../records/record-routes';
import { getAccount, setPushEnabled } from './account-store';
import { memberStore } from './member-store';
import { deleteExpiredTokens } from './oidc/grant-store';
import { createOidcProvider } from './oidc/provider';
import { registerOidcRoutes } from './oidc/routes';
import { registerAssetRoutes } from './sign-in/asset-routes';
import { deleteExpiredCodes, sendCode, type SignInCodeJob } from './sign-in/codes';
import { registerSignInRoutes } from './sign-in/routes';

const CLEANUP_INTERVAL_MS = 10 * 60_000;

export const accountsModule: ServerModule = {
  async registerOpenRoutes(app, context) {
    const provider = await createOidcProvider(context);
    await app.register(async (scope: App) => registerOidcRoutes(scope, provider));
    await app.register((scope: App) => registerSignInRoutes(scope, context, provider));
    registerAssetRoutes(app);
  },

  registerMemberRoutes(app, { database }) {
    app.get('/me', { schema: { response: { 200: accountSchema } } }, ({ memberId }) =>
      getAccount(database, memberId),
    );

    app.patch(
      '/me',
      { schema: { body: accountUpdateSchema, response: { 200: accountSchema } } },
      async ({ memberId, body }) => {
        await setPushEnabled(database, memberId, body.pushEnabled);
        return getAccount(database, memberId);
      },
    );
  },

  registerOfficeRoutes(app, context) {
    registerRecordRoutes(app, context, memberStore);
  },

  async startWorkers(context) {
    startJobWorker<SignInCodeJob>(context, 'send-sign-in-code', (job) => sendCode(context, job));
    context.jobs.startLoop('delete-expired-records', CLEANUP_INTERVAL_MS, async () => {
      await deleteExpiredCodes(context.database);
      await deleteExpiredTokens(context.database);
      return false;
    });
  },
};
