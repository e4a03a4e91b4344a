import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  logLevel: 'info',
  // Workspace packages are TypeScript source, so they are the only ones bundled.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@chamberline/')),
});
