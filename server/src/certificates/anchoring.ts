import { type Selectable, sql, type Updateable } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection';
import type { Ledger } from './ledger';
import { buildMerkleTree } from './merkle-tree';
import type { CertificateTables } from './tables';

const MAX_BATCH_SIZE = 10_000;

type Batch = CertificateTables['certificateBatches'];

/** `continue`: the next step can run at once. `wait`: it depends on the chain or on new hashes. */
export type StepResult = 'continue' | 'wait';

async function createBatch(transaction: DatabaseTransaction): Promise<StepResult> {
  const queuedRows = await transaction
    .selectFrom('certificates')
    .select('sha256')
    .where('batchId', 'is', null)
    .orderBy('certifiedAt')
    .limit(MAX_BATCH_SIZE)
    .execute();
  if (queuedRows.length === 0) return 'wait';

  const tree = await buildMerkleTree(queuedRows.map((row) => row.sha256));
  const batch = await transaction
    .insertInto('certificateBatches')
    .values({ merkleRoot: tree.root })
    .returning('id')
    .executeTakeFirstOrThrow();
  for (const proofs of tree.proofGroups) {
    await sql`
      update certificates set batch_id = ${batch.id}, merkle_path = proof.path
      from json_to_recordset(${JSON.stringify(proofs)}) as proof (sha256 text, path text[])
      where certificates.sha256 = proof.sha256
    `.execute(transaction);
  }
  return 'continue';
}

async function advanceBatch(
  transaction: DatabaseTransaction,
  ledger: Ledger,
  { id, merkleRoot, signedTransaction }: Selectable<Batch>,
): Promise<StepResult> {
  const updateBatch = (values: Updateable<Batch>): Promise<unknown> =>
    transaction.updateTable('certificateBatches').set(values).where('id', '=', id).execute();

  if (!signedTransaction) {
    await updateBatch({ signedTransaction: await ledger.signTransaction(merkleRoot) });
    return 'continue';
  }

  const status = await ledger.getTransactionStatus(signedTransaction);
  switch (status.state) {
    case 'unknown':
      await ledger.sendTransaction(signedTransaction);
      return 'wait';
    case 'pending':
      return 'wait';
    case 'mined':
      await updateBatch({ status: 'confirmed', blockNumber: status.blockNumber });
      return 'continue';
    case 'reverted':
      await updateBatch({ status: 'failed' });
      return 'continue';
    case 'superseded':
      await updateBatch({ signedTransaction: null });
      return 'wait';
  }
}

/**
 * Runs the next of four steps: batch, sign, send, confirm. Each commits before the next begins,
 * so recovery from a crash can only resend the same signed bytes, which are mined at most once.
 */
export function runAnchoringStep(database: Database, ledger: Ledger): Promise<StepResult> {
  return database.transaction().execute(async (transaction) => {
    // Releases the lock if this instance's host dies without closing the connection.
    await sql`set local idle_in_transaction_session_timeout = '60s'`.execute(transaction);
    const lockAttempt = sql<boolean>`pg_try_advisory_xact_lock(hashtext('anchor-certificates'))`;
    const { hasLock } = await transaction
      .selectNoFrom(lockAttempt.as('hasLock'))
      .executeTakeFirstOrThrow();
    if (!hasLock) return 'wait';

    const pendingBatch = await transaction
      .selectFrom('certificateBatches')
      .selectAll()
      .where('status', '=', 'pending')
      .executeTakeFirst();
    return pendingBatch
      ? advanceBatch(transaction, ledger, pendingBatch)
      : createBatch(transaction);
  });
}
