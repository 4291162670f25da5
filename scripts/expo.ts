import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { inProject } from './project';

const CLI = createRequire(inProject('mobile/package.json')).resolve('expo/bin/cli');
const cwd = inProject('mobile');
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs an Expo command to its end and returns its output, which is shown only if it fails. */
export function runExpo(args: string[], settings: NodeJS.ProcessEnv = {}): string {
  const env = { ...process.env, ...OFFLINE, CI: '1', ...settings };
  const { status, stdout, stderr } = spawnSync(process.execPath, [CLI, ...args], {
    cwd,
    env,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) throw new Error(`expo ${args.join(' ')} failed:\n${stdout}${stderr}`);
  return stdout;
}

/** Hands the terminal to an Expo command. */
export function openExpo(args: string[], settings: NodeJS.ProcessEnv): ChildProcess {
  const env = { ...process.env, ...OFFLINE, ...settings };
  return spawn(process.execPath, [CLI, ...args], { cwd, env, stdio: 'inherit' });
}
