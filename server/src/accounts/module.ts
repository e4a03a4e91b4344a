import { accountSchema, accountUpdateSchema } from '@chamberline/contract/accounts';
import type { ServerModule } from '../context';
import { registerRecordRoutes } from '../records/record-routes';
import { getAccount, setPushEnabled } from './account-store';
import { memberStore } from './member-store';

export const accountsModule: ServerModule = {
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
};
