import type { ServerModule } from '../context';
import { registerRecordRoutes } from '../records/record-routes';
import { registerContactRoutes } from './contact-routes';
import { contactStore } from './contact-store';

export const contactsModule: ServerModule = {
  registerOpenRoutes: registerContactRoutes,
  registerOfficeRoutes: (app, context) => registerRecordRoutes(app, context, contactStore),
};
