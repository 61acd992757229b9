import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const COMPRESSORS = {
  gz: (bytes: Buffer) => promisify(gzip)(bytes, { level: 9 }),
  br: (bytes: Buffer) => promisify(brotliCompress)(bytes),
};

/** The server sends these copies as they are, and so compresses nothing per request. */
export async function precompressFiles(
  directory: string,
  extension: keyof typeof COMPRESSORS,
): Promise<void> {
  const names = await readdir(directory, { recursive: true });
  const paths = names
    .filter((name) => /\.(js|wasm|ttf|svg)$/.test(name))
    .map((name) => join(directory, name));
  await Promise.all(
    paths.map(async (path) =>
      writeFile(`${path}.${extension}`, await COMPRESSORS[extension](await readFile(path))),
    ),
  );
}
