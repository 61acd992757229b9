import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { exportWebApp } from './export-web';

const outputDirectory = await exportWebApp(process.cwd());

// The server sends these as they are, and so compresses nothing per request.
for (const name of await readdir(outputDirectory, { recursive: true })) {
  if (!/\.(js|wasm|ttf|svg)$/.test(name)) continue;
  const path = join(outputDirectory, name);
  await writeFile(`${path}.gz`, gzipSync(await readFile(path), { level: 9 }));
}
