import { type Account, accountSchema } from '@chamberline/contract/accounts';
import type { PushToken } from '@chamberline/contract/push';
import { addBearerToken, emptyReplySchema, sendRequest } from './http-client';
import { sendMemberRequest } from './member-client';

export function fetchAccountForToken(accessToken: string): Promise<Account> {
  return sendRequest(accountSchema, addBearerToken({ url: '/me' }, accessToken));
}

export function fetchAccount(userId: string): Promise<Account> {
  return sendMemberRequest(userId, accountSchema, { url: '/me' });
}

export function updatePushEnabled(userId: string, pushEnabled: boolean): Promise<Account> {
  const data = { pushEnabled };
  return sendMemberRequest(userId, accountSchema, { method: 'PATCH', url: '/me', data });
}

export function putPushToken(userId: string, data: PushToken): Promise<void> {
  return sendMemberRequest(userId, emptyReplySchema, { method: 'PUT', url: '/push-tokens', data });
}
