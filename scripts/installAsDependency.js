// npm runs `prepare` after every install in the checkout, and it is the only script that it runs before packing a
// git dependency. Only the latter needs a build: there npm is working on some other project.
import { spawnSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const root = realpathSync(new URL('..', import.meta.url));
const project = realpathSync(process.env.npm_config_local_prefix ?? root);

if (project !== root) {
  const { status } = spawnSync('npm run prestart', { cwd: root, shell: true, stdio: 'inherit' });
  process.exitCode = status ?? 1;
}
