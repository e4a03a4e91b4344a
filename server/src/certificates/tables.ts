import type { Certificate } from '@chamberline/contract/certificates';
import type { Generated } from 'kysely';
import type { Hex, SignedTransaction } from './ledger';

export interface CertificateTables {
  certificates: {
    id: Generated<string>;
    sha256: string;
    certifiedAt: Generated<Date>;
    /** Null while the certificate is queued for the next batch. */
    batchId: number | null;
    merklePath: Generated<string[]>;
  };
  certificateBatches: {
    id: Generated<number>;
    merkleRoot: Hex;
    signedTransaction: SignedTransaction | null;
    status: Generated<Certificate['status']>;
    blockNumber: number | null;
  };
}
