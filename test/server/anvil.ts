import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createTestClient, http, parseEther, publicActions, walletActions } from 'viem';
import { generatePrivateKey, privateKeyToAccount } from 'viem/accounts';
import { foundry } from 'viem/chains';

const ANVIL_LAUNCHER = createRequire(import.meta.url).resolve('@foundry-rs/anvil/bin.mjs');

export type Anvil = Awaited<ReturnType<typeof startAnvil>>;

/** Runs a local EVM node on loopback, with one funded account. */
export async function startAnvil() {
  const child = spawn(process.execPath, [ANVIL_LAUNCHER, '--host', '127.0.0.1', '--port', '0']);
  const exited = once(child, 'close');
  const port = await new Promise<number>((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      const match = /Listening on 127\.0\.0\.1:(\d+)/.exec(String(chunk));
      if (match) resolve(Number(match[1]));
    });
    child.on('close', (exitCode) => reject(new Error(`anvil exited with code ${exitCode}`)));
  });

  const url = `http://127.0.0.1:${port}`;
  const privateKey = generatePrivateKey();
  const account = privateKeyToAccount(privateKey);
  const { address } = account;
  const client = createTestClient({ mode: 'anvil', chain: foundry, transport: http(url), account })
    .extend(publicActions)
    .extend(walletActions);
  await client.setBalance({ address, value: parseEther('10') });

  return {
    url,
    port,
    address,
    client,
    environment: { LEDGER_RPC_URL: url, LEDGER_PRIVATE_KEY: privateKey },
    getTransactionCount: () => client.getTransactionCount({ address }),
    async stop() {
      child.kill();
      await exited;
    },
  };
}
