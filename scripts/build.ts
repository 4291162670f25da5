// Builds the server and the web app. With --if-stale, only those whose sources have changed.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { filesAt, fingerprint } from './build/files';
import { bundleServer } from './build/server';
import { exportWebApp } from './build/web';
import { inProject } from './project';

const NOT_A_SOURCE = /^(\..*|node_modules|dist|ios|android|testing|expo-env\.d\.ts)$|\.test\./;
const SHARED_SOURCES = ['core', 'scripts/build', 'package.json', 'package-lock.json'];
const PARTS = [
  { name: 'the server', workspace: 'server', make: bundleServer },
  { name: 'the web app (about a minute)', workspace: 'mobile', make: exportWebApp },
];

for (const { name, workspace, make } of PARTS) {
  const sources = [workspace, ...SHARED_SOURCES].flatMap((path) => filesAt(inProject(path), NOT_A_SOURCE));
  const current = fingerprint(sources);
  const stamp = inProject(`${workspace}/dist/.built-from`);
  const fresh = existsSync(stamp) && readFileSync(stamp, 'utf8') === current;
  if (fresh && process.argv.includes('--if-stale')) continue;
  console.log(`Building ${name}…`);
  await make();
  writeFileSync(stamp, current);
}
