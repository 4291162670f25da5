import { fileURLToPath } from 'node:url';

export function inProject(path: string): string {
  return fileURLToPath(new URL(`../${path}`, import.meta.url));
}

export const SERVER_BUNDLE = inProject('server/dist/cli.js');
export const WEB_EXPORT = inProject('mobile/dist');
