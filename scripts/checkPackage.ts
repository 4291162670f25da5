// Installs the package outside the checkout, from its tarball and from git (so as last committed), and uses each.
// --quick only unpacks the tarball and lends it this checkout's native modules, which saves compiling them.
import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import manifest from '../package.json' with { type: 'json' };
import { useInstalled } from './checkPackage/useInstalled';
import { inProject } from './project';

const scratch = mkdtempSync(join(tmpdir(), 'social-plans-package-'));

function run(cwd: string, program: string, ...args: string[]): Promise<unknown> {
  return promisify(execFile)(program, args, { cwd, maxBuffer: Infinity });
}

function newProject(name: string): string {
  const project = join(scratch, name);
  mkdirSync(join(project, 'node_modules'), { recursive: true });
  writeFileSync(join(project, 'package.json'), '{}');
  return project;
}

async function pack(): Promise<string> {
  await run(inProject(''), 'npm', 'pack', '--pack-destination', scratch);
  return join(
    scratch,
    readdirSync(scratch).find((name) => name.endsWith('.tgz'))!,
  );
}

async function checkInstall(name: string, binFolder: string, ...args: string[]): Promise<void> {
  const project = newProject(name);
  await run(project, 'npm', 'install', '--prefer-offline', '--no-audit', '--no-fund', ...args);
  await useInstalled(join(project, binFolder, 'social-plans'), project);
  console.log(`Installed from ${name}, it works.`);
}

async function checkUnpacked(): Promise<void> {
  const project = newProject('unpacked');
  await run(project, 'tar', '-xzf', await pack());
  for (const name of Object.keys(manifest.dependencies))
    symlinkSync(inProject(`node_modules/${name}`), join(project, 'node_modules', name));
  await useInstalled(join(project, 'package', manifest.bin['social-plans']), project);
  console.log('Unpacked from its tarball, it works.');
}

const checks = process.argv.includes('--quick')
  ? [checkUnpacked()]
  : [
      pack().then((tarball) => checkInstall('tarball', 'bin', '--global', '--prefix', '.', tarball)),
      checkInstall('git', 'node_modules/.bin', `git+${pathToFileURL(inProject('.git')).href}`),
    ];
console.log('Building and installing, which takes minutes.');
await Promise.allSettled(checks);
rmSync(scratch, { recursive: true, force: true });
await Promise.all(checks);
