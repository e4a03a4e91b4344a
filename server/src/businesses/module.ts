import type { ServerModule } from '../context';
import { registerRecordRoutes } from '../records/record-routes';
import { businessStore } from './business-store';
import { registerBusinessRoutes } from './routes';

export const businessesModule: ServerModule = {
  registerOpenRoutes: registerBusinessRoutes,
  registerOfficeRoutes: (app, context) => registerRecordRoutes(app, context, businessStore),
};
