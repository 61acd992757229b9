import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { copyPublicFiles } from '@steady/dev/copy-public-files';
import { exportWebApp } from '../../app/scripts/export-web';
import { precompressFiles } from '../../app/scripts/precompress-files';
import { IMAGELESS_WORKER_PATH, WORKER_PATH } from './deferred-precaching';

/** An image's entry in the list of files that the service worker caches. */
const IMAGE_ENTRY = /\{url:"[^"]+\.(png|svg)",[^}]+\},?/g;

/** A production-mode export of the dev entry point. SKIP_BUILD=1 reuses the last one. */
export default async function buildDevApp() {
  if (process.env.SKIP_BUILD) return;
  copyPublicFiles();
  const outputDirectory = await exportWebApp(fileURLToPath(new URL('../../dev', import.meta.url)));
  await precompressFiles(outputDirectory, 'gz');
  const source = await readFile(join(outputDirectory, WORKER_PATH), 'utf8');
  await writeFile(join(outputDirectory, IMAGELESS_WORKER_PATH), source.replace(IMAGE_ENTRY, ''));
}
