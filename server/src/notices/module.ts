import type { ServerModule } from '../context';

export const noticesModule: ServerModule = {};
