import { randomBytes } from 'node:crypto';
import type {
  Hex,
  Ledger,
  SignedTransaction,
  TransactionStatus,
} from '@chamberline/server/certificates/ledger';

const LOCAL_CHAIN_ID = 1337;

/** A chain that mines each transaction as it arrives. */
export class MemoryLedger implements Ledger {
  private readonly statuses = new Map<Hex, TransactionStatus>();

  readonly anchoredRoots: Hex[] = [];
  revertsTransactions = false;

  async signTransaction(merkleRoot: Hex): Promise<SignedTransaction> {
    return {
      chainId: LOCAL_CHAIN_ID,
      transactionHash: `0x${randomBytes(32).toString('hex')}`,
      rawTransaction: merkleRoot,
    };
  }

  async sendTransaction({ transactionHash, rawTransaction }: SignedTransaction): Promise<void> {
    if (this.statuses.has(transactionHash)) return;
    if (this.revertsTransactions) {
      this.statuses.set(transactionHash, { state: 'reverted' });
      return;
    }
    this.anchoredRoots.push(rawTransaction);
    this.statuses.set(transactionHash, { state: 'mined', blockNumber: this.anchoredRoots.length });
  }

  async getTransactionStatus({ transactionHash }: SignedTransaction): Promise<TransactionStatus> {
    return this.statuses.get(transactionHash) ?? { state: 'unknown' };
  }
}
