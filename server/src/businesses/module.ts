import type { ServerModule } from '../context';
import { registerRecordRoutes } from '../records/record-routes';
import { businessStore } from './business-store';

export const businessesModule: ServerModule = {
  registerOfficeRoutes: (app, context) => registerRecordRoutes(app, context, businessStore),
};
