import { hash } from 'node:crypto';
import { createMigratedDatabase } from '@chamberline/test/database/test-databases';
import { type Anvil, startAnvil } from '@chamberline/test/server/anvil';
import { waitUntil } from '@chamberline/test/server/wait-until';
import { parseEther } from 'viem';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { connectDatabase, type Database } from '../database/connection';
import { runAnchoringStep } from './anchoring';
import { getCertificate, submitHash } from './certificate-store';
import { createEvmLedger } from './evm-ledger';
import type { Ledger } from './ledger';

const SHA256 = hash('sha256', 'contract');

let database: Database;
let anvil: Anvil;
let ledger: Ledger;

beforeAll(async () => {
  const { url, drop } = await createMigratedDatabase();
  const connection = connectDatabase(url);
  database = connection.database;
  return () => connection.pool.end().then(drop);
});

beforeEach(async () => {
  await database.deleteFrom('certificates').execute();
  await database.deleteFrom('certificateBatches').execute();
  await submitHash(database, SHA256);
  anvil = await startAnvil();
  ledger = await createEvmLedger(anvil.environment);
  return anvil.stop;
});

const readCertificate = () => getCertificate(database, 'sha256', SHA256);

async function runSteps(stepCount: number, stepLedger = ledger) {
  for (let index = 0; index < stepCount; index += 1) await runAnchoringStep(database, stepLedger);
}
const runUntilSigned = () => runSteps(2);
const runUntilSent = (stepLedger = ledger) => runSteps(3, stepLedger);

function runUntilConfirmed() {
  return waitUntil(async () => {
    await runAnchoringStep(database, ledger);
    const certificate = await readCertificate();
    return certificate.status === 'confirmed' && certificate;
  });
}

test('the mined transaction carries the Merkle root', async () => {
  const { txRef, proof } = await runUntilConfirmed();
  expect(await anvil.client.getTransaction({ hash: txRef })).toMatchObject({
    from: anvil.address.toLowerCase(),
    input: proof.merkleRoot,
    chainId: proof.chainId,
    blockNumber: BigInt(proof.blockNumber),
  });
});

test('a certificate has no proof until its transaction is mined', async () => {
  await anvil.client.setAutomine(false);
  await runSteps(6);
  expect(await readCertificate()).toMatchObject({ status: 'pending', txRef: null, proof: null });
  await anvil.client.mine({ blocks: 1 });
  await runUntilConfirmed();
});

test.each(['signTransaction', 'getTransactionStatus', 'sendTransaction'] as const)(
  'a crash after %s anchors the batch once',
  async (methodName) => {
    const crashingLedger = {
      ...ledger,
      async [methodName](argument) {
        await ledger[methodName](argument);
        throw new Error('Simulated crash');
      },
    };
    await expect(runUntilSent(crashingLedger)).rejects.toThrow('Simulated crash');
    await runUntilConfirmed();
    expect(await anvil.getTransactionCount()).toBe(1);
  },
);

test('concurrent workers anchor the batch once', async () => {
  await Promise.all([runUntilConfirmed(), runUntilConfirmed(), runUntilConfirmed()]);
  expect(await anvil.getTransactionCount()).toBe(1);
});

test('a transaction that the node dropped is sent again', async () => {
  await anvil.client.setAutomine(false);
  await runUntilSent();
  const [droppedHash] = (await anvil.client.getBlock({ blockTag: 'pending' })).transactions;
  await anvil.client.dropTransaction({ hash: droppedHash });
  await anvil.client.setAutomine(true);
  expect((await runUntilConfirmed()).txRef).toBe(droppedHash);
});

test('a batch is signed again when another transaction has used its nonce', async () => {
  await runUntilSigned();
  await anvil.client.sendTransactionSync({ to: anvil.address });
  const { txRef, proof } = await runUntilConfirmed();
  const transaction = await anvil.client.getTransaction({ hash: txRef });
  expect(transaction).toMatchObject({ nonce: 1, input: proof.merkleRoot });
});

test('a signed transaction is still mined after the base fee has tripled', async () => {
  await runUntilSigned();
  const { baseFeePerGas } = await anvil.client.getBlock();
  await anvil.client.setNextBlockBaseFeePerGas({ baseFeePerGas: baseFeePerGas * 3n });
  await runUntilConfirmed();
  expect(await anvil.getTransactionCount()).toBe(1);
});

test('a batch waits until the account has funds', async () => {
  await anvil.client.setBalance({ address: anvil.address, value: 0n });
  await expect(runUntilSent()).rejects.toThrow(/funds|allowance/i);
  await anvil.client.setBalance({ address: anvil.address, value: parseEther('1') });
  await runUntilConfirmed();
});

test('an error from a stopped node does not quote its URL', async () => {
  const LEDGER_RPC_URL = `${anvil.url}/secret-api-key`;
  const ledgerWithApiKey = await createEvmLedger({ ...anvil.environment, LEDGER_RPC_URL });
  await anvil.stop();
  const error = await runUntilSent(ledgerWithApiKey).catch((error) => error);
  expect(error.message).toMatch(/^Ledger request failed/);
  expect(error.stack).not.toContain('secret-api-key');
});

test('1,000 queued hashes share one transaction', async () => {
  const rows = Array.from({ length: 999 }, (_, index) => ({ sha256: hash('sha256', `${index}`) }));
  await database.insertInto('certificates').values(rows).execute();
  await runUntilConfirmed();
  const batchIds = await database.selectFrom('certificates').select('batchId').distinct().execute();
  expect([batchIds.length, await anvil.getTransactionCount()]).toEqual([1, 1]);
});
