import type { Settings } from '../settings';
import type { Hex, Ledger, SignedTransaction, TransactionStatus } from './ledger';

const REQUEST_TIMEOUT_MS = 5000;
// A signed transaction is never repriced, so its fee cap allows for a rising base fee. The chain
// charges the actual base fee only.
const FEE_CAP_MULTIPLIER = 3n;

/** Writes a Merkle root as the data of a zero-value transaction from the account to itself. */
export async function createEvmLedger({
  LEDGER_RPC_URL,
  LEDGER_PRIVATE_KEY,
}: Pick<Settings, 'LEDGER_RPC_URL' | 'LEDGER_PRIVATE_KEY'>): Promise<Ledger | null> {
  if (!LEDGER_RPC_URL || !LEDGER_PRIVATE_KEY) return null;

  const viem = await import('viem');
  const { privateKeyToAccount } = await import('viem/accounts');
  const account = privateKeyToAccount(LEDGER_PRIVATE_KEY);
  const transport = viem.http(LEDGER_RPC_URL, { timeout: REQUEST_TIMEOUT_MS, retryCount: 0 });
  const publicClient = viem.createPublicClient({ transport });
  const walletClient = viem.createWalletClient({ transport, account });

  async function signTransaction(merkleRoot: Hex): Promise<SignedTransaction> {
    const chainId = await publicClient.getChainId();
    const request = await walletClient.prepareTransactionRequest({
      chain: null,
      chainId,
      to: account.address,
      data: merkleRoot,
    });
    if (request.maxFeePerGas) request.maxFeePerGas *= FEE_CAP_MULTIPLIER;
    const rawTransaction = await walletClient.signTransaction({ ...request, chain: null });
    return { chainId, rawTransaction, transactionHash: viem.keccak256(rawTransaction) };
  }

  async function sendTransaction({ rawTransaction }: SignedTransaction): Promise<void> {
    await publicClient.sendRawTransaction({ serializedTransaction: rawTransaction });
  }

  async function getTransactionStatus(transaction: SignedTransaction): Promise<TransactionStatus> {
    if ((await publicClient.getChainId()) !== transaction.chainId) return { state: 'superseded' };

    // Read first: in the other order, a transaction mined in between would look superseded.
    const nextNonce = await publicClient.getTransactionCount({ address: account.address });
    // The raw methods return null for a missing transaction, where viem's actions throw.
    const params: [Hex] = [transaction.transactionHash];
    const receipt = await publicClient.request({ method: 'eth_getTransactionReceipt', params });
    if (receipt) {
      const isSuccess = Number(receipt.status) === 1;
      const blockNumber = Number(receipt.blockNumber);
      return isSuccess ? { state: 'mined', blockNumber } : { state: 'reverted' };
    }
    if (await publicClient.request({ method: 'eth_getTransactionByHash', params })) {
      return { state: 'pending' };
    }
    const { nonce = 0 } = viem.parseTransaction(transaction.rawTransaction);
    return { state: nextNonce > nonce ? 'superseded' : 'unknown' };
  }

  // viem's full message quotes LEDGER_RPC_URL, which often holds an API key.
  function throwWithoutUrl(error: unknown): never {
    if (!(error instanceof viem.BaseError)) throw error;
    throw new Error(`Ledger request failed: ${error.details || error.shortMessage}`);
  }

  return {
    signTransaction: (merkleRoot) => signTransaction(merkleRoot).catch(throwWithoutUrl),
    sendTransaction: (transaction) => sendTransaction(transaction).catch(throwWithoutUrl),
    getTransactionStatus: (transaction) => getTransactionStatus(transaction).catch(throwWithoutUrl),
  };
}
