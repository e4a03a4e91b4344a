// Bundles and runs main.ts. Under tsx, every module of every dependency passes through its loader,
// which doubles the start-up time of a command.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { build } from 'esbuild';

// The bundle lies outside the checkout, so it imports each dependency by its absolute URL.
const externalDependencies = {
  name: 'external-dependencies',
  setup({ onResolve }) {
    onResolve({ filter: /^[^.]/ }, ({ path }) =>
      path.startsWith('@chamberline/') ? null : { path: import.meta.resolve(path), external: true },
    );
  },
};

const outputDirectory = mkdtempSync(join(tmpdir(), 'chamberline-office-'));
process.on('exit', () => rmSync(outputDirectory, { recursive: true }));

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['./main.ts'],
  outdir: outputDirectory,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  plugins: [externalDependencies],
});
await import(pathToFileURL(join(outputDirectory, 'main.mjs')).href);
