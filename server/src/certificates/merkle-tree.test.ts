import { hash } from 'node:crypto';
import { StandardMerkleTree } from '@openzeppelin/merkle-tree';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildMerkleTree } from './merkle-tree';

const createHashes = (length: number) =>
  Array.from({ length }, (_, index) => hash('sha256', String(index)));

test('every hash gets a path that verifies as a standard proof', async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 150 }), async (hashCount) => {
      const hashes = createHashes(hashCount);
      const { root, proofGroups } = await buildMerkleTree(hashes);
      const validProofs = proofGroups
        .flat()
        .filter(({ sha256, path }) =>
          StandardMerkleTree.verify(root, ['bytes32'], [`0x${sha256}`], path),
        );
      expect(validProofs.map((proof) => proof.sha256)).toEqual(hashes);
    }),
    { numRuns: 15, examples: [[1], [16], [17]] },
  );
});

test("a path does not contain another file's hash", async () => {
  const hashes = createHashes(2);
  const { proofGroups } = await buildMerkleTree(hashes);
  expect(proofGroups[0][0].path.join()).not.toContain(hashes[1]);
});
