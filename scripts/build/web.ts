import { readFile, rm, writeFile } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { runExpo } from '../expo';
import { inProject, WEB_EXPORT } from '../project';
import { filesAt, fingerprint } from './files';

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico)$/;
const COMPRESSORS = { gz: promisify(gzip), br: promisify(brotliCompress) };

async function bundleForBrowser(name: string, define?: Record<string, string>): Promise<void> {
  const entryPoints = [inProject(`mobile/web/${name}.ts`)];
  await build({ entryPoints, outdir: WEB_EXPORT, bundle: true, minify: true, target: 'es2020', define });
}

export async function addServiceWorker(): Promise<void> {
  await bundleForBrowser('registerWorker');
  const files = filesAt(WEB_EXPORT);
  const urls = files.map((file) => `/app/${relative(WEB_EXPORT, file).replaceAll(sep, '/')}`);
  await bundleForBrowser('serviceWorker', {
    BUILD_ID: JSON.stringify(fingerprint(files)),
    BUILD_FILES: JSON.stringify(urls),
  });
}

async function precompress(file: string): Promise<void> {
  const content = await readFile(file);
  for (const [extension, compress] of Object.entries(COMPRESSORS)) {
    await writeFile(`${file}.${extension}`, await compress(content));
  }
}

export async function exportWebApp(): Promise<void> {
  runExpo(['export', '--platform', 'web', '--output-dir', WEB_EXPORT]);
  await rm(join(WEB_EXPORT, 'metadata.json'));
  await addServiceWorker();
  await Promise.all(
    filesAt(WEB_EXPORT)
      .filter((file) => COMPRESSIBLE.test(file))
      .map(precompress),
  );
}
