import type { ServerModule } from '../context';
import { registerMemberRoutes } from './member-routes';
import { registerOfficeRoutes } from './office-routes';

export const mailboxModule: ServerModule = { registerMemberRoutes, registerOfficeRoutes };
