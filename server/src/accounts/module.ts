import type { ServerModule } from '../context';

export const accountsModule: ServerModule = {};
