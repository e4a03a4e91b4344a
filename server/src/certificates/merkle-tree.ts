import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Hex } from './ledger';

const SUBTREE_SIZE = 16;

interface MerkleProof {
  sha256: string;
  path: string[];
}

export interface MerkleTree {
  root: Hex;
  /** One group for each subtree. Leaves are hashed, so a path reveals no other file's hash. */
  proofGroups: MerkleProof[][];
}

/**
 * The library hashes synchronously, so a large tree would block the event loop for seconds. This
 * builds small subtrees and a tree over their roots. A joined path verifies like any other.
 */
export async function buildMerkleTree(sha256Hashes: string[]): Promise<MerkleTree> {
  const { SimpleMerkleTree, StandardMerkleTree } = await import('@openzeppelin/merkle-tree');

  const subtrees: { root: string; proofs: MerkleProof[] }[] = [];
  for (let offset = 0; offset < sha256Hashes.length; offset += SUBTREE_SIZE) {
    const hashes = sha256Hashes.slice(offset, offset + SUBTREE_SIZE);
    const leaves = hashes.map((sha256) => [`0x${sha256}`]);
    const subtree = StandardMerkleTree.of(leaves, ['bytes32']);
    const proofs = hashes.map((sha256, index) => ({ sha256, path: subtree.getProof(index) }));
    subtrees.push({ root: subtree.root, proofs });
    await yieldToEventLoop();
  }

  const topTree = SimpleMerkleTree.of(subtrees.map((subtree) => subtree.root));
  const proofGroups: MerkleProof[][] = [];
  for (const [index, { proofs }] of subtrees.entries()) {
    const topPath = topTree.getProof(index);
    proofGroups.push(proofs.map(({ sha256, path }) => ({ sha256, path: [...path, ...topPath] })));
    await yieldToEventLoop();
  }
  return { root: topTree.root as Hex, proofGroups };
}
