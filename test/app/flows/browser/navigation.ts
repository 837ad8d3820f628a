import { range } from 'es-toolkit';
import { TABLET } from '../../entry/support/launchApp';
import {
  expectTiles,
  openApp,
  openBrowser,
  seedTakes,
} from '../support/appSteps';
import {
  failRequest,
  interceptRequests,
  replyWith,
} from '../support/networkSteps';
import { server } from '../support/remoteServer';
import { expectText, press } from '../support/screenSteps';
import { studio } from '../support/setUpFlows';

describe("the Browser's navigation", () => {
  test('from a deep link, Back goes up and breadcrumbs jump to any level', async () => {
    let folderId = studio.project.rootFolderId;
    for (const level of range(1, 6)) {
      folderId = (await server.createFolder(studio, `Level ${level}`, folderId))
        .id;
    }
    await openBrowser({ folderId });
    await press('Back');
    await expectTiles(['Level 5']);
    await press('Level 2');
    await expectTiles(['Level 3']);
    await press('Level 3', 'Alpine spot');
    await expectTiles(['Level 1']);
    await press('Back');
    await expectText('New project');
  });

  test('on a tablet the tree opens folders', async () => {
    const footage = await server.createFolder(studio, 'Footage');
    const day = await server.createFolder(studio, 'Day 2', footage.id);
    await seedTakes(1, day.id);
    await openBrowser({ size: TABLET });
    await press('Expand Footage', 'Day 2');
    await expectTiles(['Take 1']);
  });

  test('a folder that was never loaded says so when the server is unreachable', async () => {
    interceptRequests(/\/changes\?/, failRequest);
    await openApp(studio.admin);
    await press(/^Alpine spot/);
    await expectText("This folder isn't on this device");
  });

  test('a folder that fails to load offers Retry, and loads once the server has recovered', async () => {
    const endInterception = interceptRequests(
      /\/changes\?/,
      replyWith(500, { code: 'internal', message: 'Something went wrong.' }),
    );
    await openApp(studio.admin, `/app/projects/${studio.project.id}`);
    await expectText(/Couldn't load this.*^Retry$/ms);
    endInterception();
    await expectText(/No media yet.*^Upload media$/ms);
  });

  test('an open folder that someone deletes leads back to the project', async () => {
    const folder = await server.createFolder(studio, 'Stills');
    await openBrowser({ folderId: folder.id });
    await server.deleteItems(studio, [folder]);
    await press('Open the project');
    await expectText('No media yet');
  });
});
