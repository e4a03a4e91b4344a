import { type Chamber, chamberSchema } from '@chamberline/contract/chamber';
import { sendRequest } from './http-client';

export function fetchChamber(): Promise<Chamber> {
  return sendRequest(chamberSchema, { url: '/chamber' });
}
