import type { ServerModule } from '../context';

export const mailboxModule: ServerModule = {};
