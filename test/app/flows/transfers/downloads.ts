import { parseCsv } from '../../../support/readNotes';
import {
  goOffline,
  openBrowser,
  seedTakes,
  selectTiles,
} from '../support/appSteps';
import { exportFile } from '../support/fileSteps';
import {
  failRequest,
  holdRequests,
  interceptRequests,
} from '../support/networkSteps';
import { server } from '../support/remoteServer';
import { expectText, press } from '../support/screenSteps';
import { studio } from '../support/setUpFlows';

async function keepAndShowStorage(assetName: string) {
  await openBrowser();
  await press(
    `Actions for ${assetName}`,
    'Keep offline',
    'Account',
    /^Offline storage/,
  );
  await expectText('Ready to review offline');
}

describe('exports', () => {
  test('an export shows progress, can be cancelled, and is saved after Retry of a failure', async () => {
    await server.seedStoredAssets(studio, 1);
    await openBrowser();
    const endHold = interceptRequests(
      /\/downloads\//,
      () => new Promise(() => {}),
    );
    await press('Actions for Take 1', 'Export');
    await expectText('Export progress');
    await press('Cancel');
    endHold();

    const endFailure = interceptRequests(/\/downloads\//, failRequest);
    await press('Actions for Take 1', 'Export');
    await expectText("Can't reach the server");
    endFailure();
    expect(await exportFile('Retry')).toEqual({
      name: 'Take 1.mp4',
      bytes: Buffer.from('x'),
    });
  });

  test("a folder's menu exports its fields as a CSV", async () => {
    await server.seedFolder(studio, [
      { name: 'A' },
      { name: 'B', tags: ['hero'] },
    ]);
    await openBrowser();
    const { bytes } = await exportFile(
      'More',
      'Export CSV or timeline',
      /^Spreadsheet/,
    );
    expect(parseCsv(bytes)).toMatchObject([
      { Name: 'A', Tags: '' },
      { Name: 'B', Tags: 'hero' },
    ]);
  });

  test('a folder or a selection exports its notes as one CSV', async () => {
    for (const [index, id] of (await seedTakes(2)).entries()) {
      await server.postComment(
        studio.admin,
        { id },
        { text: `On take ${index + 1}` },
      );
    }
    await openBrowser();
    const exportTexts = async () =>
      parseCsv(
        (await exportFile('More', 'Export notes', 'All notes')).bytes,
      ).map(row => row.Text);

    expect(await exportTexts()).toEqual(['On take 1', 'On take 2']);
    await selectTiles('Take 2');
    expect(await exportTexts()).toEqual(['On take 2']);
  });
});

describe('kept media', () => {
  test('offline, a kept version opens in place of a newer one that has not downloaded', async () => {
    const path = await server.createStill();
    const { id: assetId } = await server.seedProcessedAsset(studio, path);
    await keepAndShowStorage('Still.jpg');
    holdRequests(/\/media\//);
    await server.ingestFile(studio, path, { assetId });
    await expectText('1 still to download');
    await goOffline();

    await press(/^Still\.jpg/);
    await expectText("You're viewing v1");
  });

  test('Remove all frees the space', async () => {
    await server.seedProcessedAsset(studio, await server.createStill());
    await keepAndShowStorage('Still.jpg');
    await expectText('used by 1 asset on this device');
    await press('Remove all');
    await expectText(/^Free [\d.]+ kB\?$/m);
    await press('Remove offline copies');
    await expectText('Nothing kept offline');
  });
});
