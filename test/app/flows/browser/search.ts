import { expectTiles, openApp, restartApp } from '../support/appSteps';
import { holdRequests } from '../support/networkSteps';
import { server } from '../support/remoteServer';
import {
  expectNoText,
  expectText,
  fillField,
  press,
} from '../support/screenSteps';
import { studio } from '../support/setUpFlows';

async function searchWithoutMatch() {
  await openApp(studio.admin, '/app/search');
  await fillField(/^Search/, 'glacier');
  await expectText('No matches');
}

describe('Search', () => {
  test('a filtered result opens its item, and the query is remembered', async () => {
    const { id: folderId } = await server.createFolder(studio, 'Café day');
    await server.seedAsset(studio, { name: 'Cafe wide.mov', folderId });
    const assetResult = /Cafe wide\.mov\s*Alpine spot \/ Café day/;
    await openApp(studio.admin, '/app/search');
    await fillField(/^Search/, 'CAFE');
    await expectText(assetResult);

    await press('Folders');
    await expectNoText(assetResult);
    await press(/^Café day/);
    await expectTiles(['Cafe wide.mov']);

    restartApp('/app/search');
    await press('CAFE', assetResult);
    await expectText(/^Approve$/m);
  });

  test('a slow search shows a spinner in place of the previous answer', async () => {
    await searchWithoutMatch();
    holdRequests(/\/search\?/);
    await fillField(/^Search/, 'alpine');
    await expectNoText('No matches');
    await expectText('Loading');
  });

  test('"No matches" gives way to an asset that someone else adds', async () => {
    await searchWithoutMatch();
    await server.seedAsset(studio, { name: 'Glacier.mov' });
    await expectText('Glacier.mov');
  });
});
