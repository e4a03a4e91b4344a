import type { ServerModule } from '../context';

export const businessesModule: ServerModule = {};
