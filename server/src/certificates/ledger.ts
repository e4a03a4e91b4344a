export type Hex = `0x${string}`;

export interface SignedTransaction {
  chainId: number;
  transactionHash: Hex;
  rawTransaction: Hex;
}

export type TransactionStatus =
  /** The node has never received the transaction, or has dropped it. */
  | { state: 'unknown' }
  | { state: 'pending' }
  | { state: 'mined'; blockNumber: number }
  | { state: 'reverted' }
  /** It can never be mined: another transaction used its nonce, or the node is on another chain. */
  | { state: 'superseded' };

/** Signing is separate from sending, so that the caller can store the transaction in between. */
export interface Ledger {
  signTransaction(merkleRoot: Hex): Promise<SignedTransaction>;
  /** A transaction is mined at most once, however often it is sent. */
  sendTransaction(transaction: SignedTransaction): Promise<void>;
  getTransactionStatus(transaction: SignedTransaction): Promise<TransactionStatus>;
}
