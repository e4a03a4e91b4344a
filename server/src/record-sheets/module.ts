import type { ServerModule } from '../context';

export const recordSheetsModule: ServerModule = {};
