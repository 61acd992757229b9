import { fileURLToPath } from 'node:url';
import { copyPublicFiles } from '@steady/dev/copy-public-files';
import { exportWebApp } from '../../app/scripts/export-web';
import { precompressFiles } from '../../app/scripts/precompress-files';

/** A production-mode export of the dev entry point. SKIP_BUILD=1 reuses the last one. */
export default async function buildDevApp() {
  if (process.env.SKIP_BUILD) return;
  copyPublicFiles();
  const outputDirectory = await exportWebApp(fileURLToPath(new URL('../../dev', import.meta.url)));
  await precompressFiles(outputDirectory, 'gz');
}
