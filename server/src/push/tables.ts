import type { PushToken } from '@chamberline/contract/push';
import type { Generated } from 'kysely';

export interface PushTables {
  pushTokens: PushToken & { id: Generated<string>; grantId: string; updatedAt: Generated<Date> };
}
