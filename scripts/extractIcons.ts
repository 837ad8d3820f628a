// Adds the rounded form of each named Material Symbol to the app's icon file:
//   npm run icons -- folder folder-outline
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const OUTPUT_PATH = 'src/shared/ui/iconPaths.json';

interface IconSet {
  icons: Record<string, { body: string }>;
  aliases: Record<string, { parent: string }>;
}

const iconSet: IconSet = createRequire(import.meta.url)(
  '@iconify-json/material-symbols/icons.json',
);

function extractPath(name: string): string {
  const body = [`${name}-rounded`, name]
    .map(
      candidate =>
        iconSet.icons[iconSet.aliases[candidate]?.parent ?? candidate]?.body,
    )
    .find(Boolean);
  const path = /^<path fill="currentColor" d="([^"]+)"\/>$/.exec(
    body ?? '',
  )?.[1];
  if (!path) {
    throw new Error(`Material Symbols has no single-path icon named "${name}"`);
  }
  return path;
}

const existingNames = Object.keys(
  JSON.parse(readFileSync(OUTPUT_PATH, 'utf8')),
);
const names = [...existingNames, ...process.argv.slice(2)].sort();
const paths = Object.fromEntries(names.map(name => [name, extractPath(name)]));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(paths, null, 2)}\n`);
