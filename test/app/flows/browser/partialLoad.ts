import { openApp, seedTakes, selectTiles } from '../support/appSteps';
import { uploadFiles } from '../support/fileSteps';
import { holdRequests } from '../support/networkSteps';
import { server } from '../support/remoteServer';
import {
  expectNoText,
  expectState,
  expectText,
  press,
} from '../support/screenSteps';
import { studio } from '../support/setUpFlows';

describe('a half-loaded project', () => {
  test('actions on all of a folder wait until it has loaded', async () => {
    await seedTakes(3, (await server.createFolder(studio, 'Selects')).id);
    await seedTakes(2000);
    const releaseProject = holdRequests(/changes\?cursor=[^&]*&limit=2000$/);
    const releaseFolder = holdRequests(/folderLimit=2000$/);
    await openApp(studio.admin);
    await press(/^Alpine spot/);
    await expectText('Take 1');

    await selectTiles('Take 1', 'Take 2');
    await expectState('Select all', 'disabled');
    await press('Cancel');

    await uploadFiles(['Take 2000']);
    await expectText('Upload as new files');
    releaseFolder();
    await expectText('This name is already here');
    await expectNoText('Upload as new files');
    await press('Cancel');

    await press('Actions for Selects', 'Share');
    await expectText('Still loading');
    releaseProject();
    await expectText('Assets · 3');
  });
});
