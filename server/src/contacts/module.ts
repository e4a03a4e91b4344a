import type { ServerModule } from '../context';

export const contactsModule: ServerModule = {};
