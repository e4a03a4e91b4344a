import type { Certificate } from '@chamberline/contract/certificates';
import type { Database } from '../database/connection';
import { NotFoundError } from '../http/api-error';

type CertificateKey = 'id' | 'sha256';

/** Labels are never stored, so `label` is empty. */
export async function findCertificate(
  database: Database,
  key: CertificateKey,
  value: string,
): Promise<Certificate | undefined> {
  const row = await database
    .selectFrom('certificates')
    .leftJoin('certificateBatches', 'certificateBatches.id', 'certificates.batchId')
    .select(['certificates.id', 'sha256', 'certifiedAt', 'merklePath'])
    .select(['status', 'signedTransaction', 'blockNumber', 'merkleRoot'])
    .where(`certificates.${key}`, '=', value)
    .executeTakeFirst();
  if (!row) return undefined;

  const { signedTransaction, blockNumber, merkleRoot, merklePath } = row;
  const isMined = signedTransaction !== null && blockNumber !== null && merkleRoot !== null;
  return {
    id: row.id,
    label: '',
    sha256: row.sha256,
    certifiedAt: row.certifiedAt.toISOString(),
    status: row.status ?? 'pending',
    txRef: isMined ? signedTransaction.transactionHash : null,
    proof: isMined
      ? { chainId: signedTransaction.chainId, blockNumber, merkleRoot, merklePath }
      : null,
  };
}

export async function getCertificate(
  database: Database,
  key: CertificateKey,
  value: string,
): Promise<Certificate> {
  const certificate = await findCertificate(database, key, value);
  if (!certificate) throw new NotFoundError('Certificate');
  return certificate;
}

/** Queues a new or failed hash for anchoring, and leaves any other unchanged. */
export async function submitHash(
  database: Database,
  sha256: string,
): Promise<{ certificate: Certificate; isCreated: boolean }> {
  const insertedRow = await database
    .insertInto('certificates')
    .values({ sha256 })
    .onConflict((conflict) => conflict.column('sha256').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!insertedRow) {
    await database
      .updateTable('certificates')
      .from('certificateBatches')
      .set({ batchId: null })
      .whereRef('certificateBatches.id', '=', 'certificates.batchId')
      .where('sha256', '=', sha256)
      .where('status', '=', 'failed')
      .execute();
  }
  const certificate = await getCertificate(database, 'sha256', sha256);
  return { certificate, isCreated: insertedRow !== undefined };
}
