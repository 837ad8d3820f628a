import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { build, type Metafile } from 'esbuild';

export const OUTPUT_DIRECTORY = 'server/dist';

/** A server that runs from source needs this too, for the worker's child processes. */
export default async function bundleServer(): Promise<void> {
  await writeServerBundles();
}

export async function writeServerBundles(): Promise<Metafile> {
  const { outputFiles, metafile } = await build({
    entryPoints: [
      'server.ts',
      'worker.ts',
      'pauseDeletions.ts',
      'revokeAccess.ts',
      'processes/*.ts',
    ].map(name => `server/src/${name}`),
    outdir: OUTPUT_DIRECTORY,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    packages: 'external',
    sourcemap: true,
    metafile: true,
    write: false,
  });
  for (const { path, contents } of outputFiles) {
    await mkdir(dirname(path), { recursive: true });
    // The rename keeps a process that is starting from reading a partial file.
    const temporaryPath = `${path}.${randomUUID()}`;
    await writeFile(temporaryPath, contents);
    await rename(temporaryPath, path);
  }
  return metafile;
}
