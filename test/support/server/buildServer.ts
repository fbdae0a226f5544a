import { execSync } from 'node:child_process';

/** Vitest's global setup. `spawnReplica` runs the production bundle, which starts quicker than tsx. */
export function setup() {
  execSync('npm run build', { stdio: 'pipe' });
}
