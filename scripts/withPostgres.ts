// Runs a command with TEST_DATABASE_URL set, starting a throw-away PostgreSQL on loopback unless one is given.
import { execFileSync, spawnSync, type ExecFileSyncOptions } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// Debian keeps the server's programs off the PATH.
const DEBIAN_HOME = '/usr/lib/postgresql';
const NOBODY = 65534;

function program(name: string): string {
  const newest = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).sort().at(-1) : undefined;
  return newest ? join(DEBIAN_HOME, newest, 'bin', name) : name;
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

function runCommand(url: string): void {
  const [command, ...args] = process.argv.slice(2);
  const env = { ...process.env, TEST_DATABASE_URL: url };
  process.exitCode = spawnSync(command!, args, { stdio: 'inherit', env }).status ?? 1;
}

async function runOnThrowAwayServer(): Promise<void> {
  const folder = mkdtempSync(join(tmpdir(), 'social-plans-postgres-'));
  const options: ExecFileSyncOptions = { cwd: folder, stdio: ['ignore', 'ignore', 'inherit'] };
  // PostgreSQL refuses to run as root.
  if (process.getuid?.() === 0) {
    chownSync(folder, NOBODY, NOBODY);
    Object.assign(options, { uid: NOBODY, gid: NOBODY });
  }
  const port = await freePort();
  const control = (...args: string[]): unknown =>
    execFileSync(program('pg_ctl'), ['-D', 'data', ...args], options);
  execFileSync(
    program('initdb'),
    ['-D', 'data', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync'],
    options,
  );
  control('-l', 'log', '-o', `-p ${port} -h 127.0.0.1 -k '' -N 300`, 'start');
  // Ctrl-C ends the command, and we still have to stop the server.
  process.on('SIGINT', () => undefined);
  try {
    runCommand(`postgres://postgres@127.0.0.1:${port}/postgres`);
  } finally {
    control('-m', 'immediate', 'stop');
    rmSync(folder, { recursive: true });
  }
}

if (process.env.TEST_DATABASE_URL) runCommand(process.env.TEST_DATABASE_URL);
else await runOnThrowAwayServer();
