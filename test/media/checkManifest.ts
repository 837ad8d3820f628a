import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import bundleServer from '../../scripts/bundleServer';
import { uploadFile, waitForProcessing } from '../../dev/uploadFile';
import { getLaunchOptions } from '../support/chromium';
import { holdEncodes } from '../support/heldEncodes';
import { createStudio } from '../support/studio';
import { startTestServer } from '../support/testServer';
import { listBrowserProblems } from './browserChecks';
import { readEntries } from './entries';
import { listMismatches } from './manifest';
import { checkRecuts, readRecuts } from './recuts';
import { checkStreams } from './streamChecks';
import { listValueProblems } from './values/cases';

const {
  positionals: [mediaDirectory],
  values: { thumbnails: thumbnailDirectory, match = '' },
} = parseArgs({
  allowPositionals: true,
  options: { thumbnails: { type: 'string' }, match: { type: 'string' } },
});
if (!mediaDirectory) {
  console.error(
    'Usage: npm run test:media -- DIRECTORY [--match PATTERN] [--thumbnails DIRECTORY]',
  );
  process.exit(2);
}

await bundleServer();

const recuts = await readRecuts(mediaDirectory);
if (recuts.length > 0) {
  const selected = recuts.filter(({ newer }) => new RegExp(match).test(newer));
  process.exit((await checkRecuts(mediaDirectory, selected)) ? 0 : 1);
}

const entries = await readEntries(mediaDirectory, new RegExp(match));
const browser = await chromium.launch(getLaunchOptions());
const server = await startTestServer();
let failureCount = 0;
try {
  const studio = await createStudio(server);
  const { member, project } = studio;
  const releaseEncodes = await holdEncodes(server);
  const page = await browser.newPage();
  await page.goto(`${server.url}/health`);

  const assetIds: string[] = [];
  for (const entry of entries) {
    // No extension, so that only the bytes can tell the kind.
    const options = { name: `File ${assetIds.length}` };
    assetIds.push(
      await uploadFile(
        member,
        project.rootFolderId,
        join(mediaDirectory, entry.file),
        options,
      ),
    );
  }

  const listStreamProblems = await checkStreams(studio, page, assetIds);
  await releaseEncodes();

  for (const [index, entry] of entries.entries()) {
    const asset = await waitForProcessing(member, assetIds[index]);
    const originalPath = join(mediaDirectory, entry.file);
    const context = { actor: member, page, asset, originalPath };
    const problems = [
      ...('check' in entry
        ? await listValueProblems(entry, context)
        : listMismatches(entry, asset)),
      ...(await listBrowserProblems(page, asset)),
      ...listStreamProblems(asset),
    ];
    const link = await member.post(`/assets/${asset.id}/download-link`, {});
    const original = await readFile(originalPath);
    if (!original.equals(await server.anonymous.get(link.url))) {
      problems.push('the download differs from the file');
    }
    if (thumbnailDirectory && asset.thumbUrl) {
      await mkdir(thumbnailDirectory, { recursive: true });
      const thumbnail = await server.anonymous.get(
        new URL(asset.thumbUrl).pathname,
      );
      await writeFile(join(thumbnailDirectory, `${entry.file}.jpg`), thumbnail);
    }
    failureCount += problems.length > 0 ? 1 : 0;
    console.log(
      problems.length > 0
        ? `FAIL ${entry.file}: ${problems.join('; ')}`
        : `ok   ${entry.file}`,
    );
  }
} finally {
  await browser.close();
  await server.stop();
}
console.log(
  `${entries.length - failureCount} of ${entries.length} files passed`,
);
process.exit(failureCount > 0 ? 1 : 0);
