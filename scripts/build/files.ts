import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** The file itself, or the files under a folder in a stable order. */
export function filesAt(path: string, skippedName?: RegExp): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !skippedName?.test(name))
    .sort()
    .flatMap((name) => filesAt(join(path, name), skippedName));
}

export function fingerprint(files: string[]): string {
  const hash = createHash('sha256');
  for (const file of files) hash.update(file).update(readFileSync(file));
  return hash.digest('hex').slice(0, 16);
}
