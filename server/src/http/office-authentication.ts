import { hash, timingSafeEqual } from 'node:crypto';
import type { App, ServerContext } from '../context';
import { requireBearerToken } from './bearer-authentication';

export function requireOfficeToken(scope: App, { settings }: ServerContext): void {
  // Comparing digests keeps the token's length out of the timing too.
  const expectedDigest = hash('sha256', settings.OFFICE_TOKEN, 'buffer');
  requireBearerToken(scope, 'officeToken', async (token) =>
    timingSafeEqual(hash('sha256', token, 'buffer'), expectedDigest),
  );
}
