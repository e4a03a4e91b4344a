import { generateKeyPair } from 'node:crypto';
import { promisify } from 'node:util';
import type { JWK } from 'oidc-provider';
import type { Database } from '../../database/connection';

/** Returns the key that signs ID tokens. The first instance to start creates it. */
export async function loadSigningKey(database: Database): Promise<JWK> {
  const keyQuery = database.selectFrom('signingKeys').select('privateJwk');
  const storedKey = await keyQuery.executeTakeFirst();
  if (storedKey) return storedKey.privateJwk;

  const { privateKey } = await promisify(generateKeyPair)('rsa', { modulusLength: 2048 });
  await database
    .insertInto('signingKeys')
    .values({ privateJwk: JSON.stringify(privateKey.export({ format: 'jwk' })) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await keyQuery.executeTakeFirstOrThrow()).privateJwk;
}
