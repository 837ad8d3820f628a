import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';

const OUTPUT_DIRECTORY = 'server/dist/processes';

/** Bundles the worker's child processes, which a server that runs from source also needs. */
export default async function buildProcesses(): Promise<void> {
  const { outputFiles } = await build({
    entryPoints: ['server/src/processes/*.ts'],
    outdir: OUTPUT_DIRECTORY,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    write: false,
  });
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const { path, contents } of outputFiles) {
    // The rename keeps another suite's child process from reading a partial file.
    const temporaryPath = `${path}.${randomUUID()}`;
    await writeFile(temporaryPath, contents);
    await rename(temporaryPath, path);
  }
}
