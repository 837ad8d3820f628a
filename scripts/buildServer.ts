import { rm } from 'node:fs/promises';
import bundleServer, { OUTPUT_DIRECTORY } from './bundleServer';

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await bundleServer();
