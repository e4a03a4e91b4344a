import type { ServerModule } from '../context';

export const certificatesModule: ServerModule = {};
