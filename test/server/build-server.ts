import { execSync } from 'node:child_process';

export default function buildProductionServer() {
  execSync('npm run build', { stdio: 'pipe' });
}
