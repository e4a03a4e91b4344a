import { z } from 'zod';
import { recordIdSchema } from './fields';

export const recordSheetRequestSchema = z.object({ firmId: recordIdSchema });
