import { z } from 'zod';
import { revokeRefreshToken } from '../api/oidc';
import { readSecret, writeSecret } from '../device/secret-storage';
import { parseValue, serialiseValue } from '../stores/stored-value';

const REVOCATIONS_KEY = 'chamberline.pending-revocations';
const REVOCATIONS_FORMAT = { version: 1, schema: z.array(z.string()) };

async function readPendingTokens(): Promise<string[]> {
  return parseValue(REVOCATIONS_FORMAT, await readSecret(REVOCATIONS_KEY)) ?? [];
}

function writePendingTokens(refreshTokens: string[]): Promise<void> {
  return writeSecret(REVOCATIONS_KEY, serialiseValue(REVOCATIONS_FORMAT, refreshTokens));
}

/** A sign-out must work offline, so its refresh token is kept until the server has revoked it. */
export async function queueRevocation(refreshToken: string): Promise<void> {
  await writePendingTokens([...(await readPendingTokens()), refreshToken]);
}

export async function sendPendingRevocations(): Promise<void> {
  for (const refreshToken of await readPendingTokens()) {
    await revokeRefreshToken(refreshToken);
    await writePendingTokens((await readPendingTokens()).filter((token) => token !== refreshToken));
  }
}
