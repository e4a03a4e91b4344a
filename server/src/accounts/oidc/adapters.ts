import { type Expression, sql } from 'kysely';
import { type Adapter, type AdapterPayload, errors } from 'oidc-provider';
import type { DatabaseError } from 'pg';
import type { Database } from '../../database/connection';
import { hashToken } from './grant-store';

const FOREIGN_KEY_VIOLATION = '23503';

class RecordAdapter implements Adapter {
  constructor(
    protected readonly database: Database,
    protected readonly model: string,
  ) {}

  protected createIdFilter(id: string): Expression<boolean> {
    return sql`id_hash = ${hashToken(id)} and model = ${this.model}`;
  }

  async upsert(id: string, { jti, ...payload }: AdapterPayload, ttlSeconds: number): Promise<void> {
    const columns = {
      payload: JSON.stringify(payload),
      grantId: this.model === 'Grant' ? id : payload.grantId,
      rotationCount: payload.rotations ?? 0,
      expiresAt: sql<Date>`now() + make_interval(secs => ${ttlSeconds})`,
    };
    try {
      await this.database
        .insertInto('oidcRecords')
        .values({ model: this.model, idHash: hashToken(id), ...columns })
        .onConflict((conflict) => conflict.columns(['idHash', 'model']).doUpdateSet(columns))
        .execute();
    } catch (error) {
      // The grant was revoked during this request, which would have deleted the record anyway.
      if ((error as DatabaseError).code !== FOREIGN_KEY_VIOLATION) throw error;
    }
  }

  async find(id: string): Promise<AdapterPayload | undefined> {
    const record = await this.database
      .selectFrom('oidcRecords')
      .select(['payload', 'consumedAt'])
      .where(this.createIdFilter(id))
      .where('expiresAt', '>', sql<Date>`now()`)
      .executeTakeFirst();
    return record && { ...record.payload, jti: id, consumed: record.consumedAt !== null };
  }

  /** Of several concurrent redemptions of an authorization code, one succeeds. */
  async consume(id: string): Promise<void> {
    const { numUpdatedRows } = await this.database
      .updateTable('oidcRecords')
      .set({ consumedAt: sql`now()` })
      .where(this.createIdFilter(id))
      .where('consumedAt', 'is', null)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw new errors.InvalidGrant(`${this.model} already consumed`);
  }

  async destroy(id: string): Promise<void> {
    await this.database.deleteFrom('oidcRecords').where(this.createIdFilter(id)).execute();
  }

  async revokeByGrantId(grantId: string): Promise<void> {
    await this.database.deleteFrom('grants').where('id', '=', grantId).execute();
  }

  /** Only sessions have a uid, and they are not stored. */
  async findByUid(): Promise<undefined> {}

  /** Only the device flow has user codes, and it is disabled. */
  async findByUserCode(): Promise<undefined> {}
}

/** The browser's cookie outlives a sign-out in the app, so it must never match a session. */
class SessionAdapter extends RecordAdapter {
  override async upsert(): Promise<void> {}
}

class InteractionAdapter extends RecordAdapter {
  /** Of several concurrent requests that resume a finished sign-in, one gets a code. */
  override async destroy(id: string): Promise<void> {
    const { numDeletedRows } = await this.database
      .deleteFrom('oidcRecords')
      .where(this.createIdFilter(id))
      .executeTakeFirstOrThrow();
    if (numDeletedRows === 0n) throw new errors.SessionNotFound('interaction already finished');
  }
}

class RefreshTokenAdapter extends RecordAdapter {
  /**
   * Retires the token's predecessors and siblings, but not the token itself: if the reply is lost,
   * the client has no other. The provider revokes the grant when a retired token is replayed.
   */
  override async consume(id: string): Promise<void> {
    await sql`
      update oidc_records set consumed_at = now()
      from (select * from oidc_records where ${this.createIdFilter(id)}) as used
      where oidc_records.grant_id = used.grant_id
        and oidc_records.model = used.model
        and oidc_records.id_hash <> used.id_hash
        and oidc_records.rotation_count <= used.rotation_count
        and oidc_records.consumed_at is null
    `.execute(this.database);
  }

  /** Deletes the grant with the token: a retried revocation could not find it without the token. */
  override async destroy(id: string): Promise<void> {
    const grantId = this.database
      .selectFrom('oidcRecords')
      .select('grantId')
      .where(this.createIdFilter(id));
    await this.database.deleteFrom('grants').where('id', '=', grantId).execute();
  }
}

const ADAPTER_CLASSES: Record<string, typeof RecordAdapter> = {
  Session: SessionAdapter,
  Interaction: InteractionAdapter,
  RefreshToken: RefreshTokenAdapter,
};

export function createAdapter(database: Database, model: string): Adapter {
  const AdapterClass = ADAPTER_CLASSES[model] ?? RecordAdapter;
  return new AdapterClass(database, model);
}
