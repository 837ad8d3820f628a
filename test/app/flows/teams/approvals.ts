import { openApp, openPlayer, readAsset, seedTakes } from '../support/appSteps';
import { exportFile } from '../support/fileSteps';
import { holdRequests } from '../support/networkSteps';
import { server } from '../support/remoteServer';
import {
  expectEventually,
  expectState,
  expectText,
  fillField,
  press,
} from '../support/screenSteps';
import { studio } from '../support/setUpFlows';

async function requestApproval() {
  const asset = await server.seedAsset(studio);
  const { id } = await studio.admin.post('/approval-requests', {
    assetIds: [asset.id],
    approvers: [studio.reviewer.email],
  });
  return { asset, requestPath: `/approval-requests/${id}` };
}

describe('approval requests', () => {
  test('an approver signs off from the Waiting tab', async () => {
    const { requestPath } = await requestApproval();
    await openApp(studio.reviewer);
    await press(/Inbox/, /^Waiting/, /Clip\.mp4/, 'Approve');
    await expectEventually(() => studio.admin.get(requestPath), {
      state: 'approved',
    });
  });

  test('the Player pages past a waiting version that has been stacked', async () => {
    const assetIds = await seedTakes(3);
    await studio.admin.post('/approval-requests', {
      assetIds,
      approvers: [studio.reviewer.email],
    });
    await openApp(studio.reviewer);
    await press(/Inbox/, /^Waiting/, /Take 1/);
    await expectText(/^Approve$/m);
    await studio.admin.post(`/projects/${studio.project.id}/stacks`, {
      assetIds: assetIds.slice(0, 2),
    });
    await expectText('Open v2');
    await press('Next asset');
    await expectText('Versions, showing v2');
    await press('Next asset');
    await expectText('3 of 3');
  });

  test('a request starts watermarked if a link of the project is', async () => {
    const asset = await server.seedAsset(studio);
    await server.createShare(studio, [asset], { watermark: true });
    await openPlayer(studio.admin, asset);
    await press('More', 'Request approval', 'Add a person or an email address');
    await fillField('Name or email address', 'rae@example.org');
    await press('Done');
    await expectState(/^Watermark/, 'checked');
  });

  test('a version that arrives under the form is sent only by a second press', async () => {
    const asset = await server.seedAsset(studio);
    await openPlayer(studio.admin, asset);
    await press('More', 'Request approval', 'Add a person or an email address');
    await fillField('Name or email address', 'rae@example.org');
    await press('Done');
    await server.seedVersion(studio, asset);
    await press('Send to 1 person');
    await expectText('Clip.mp4 is now at v2.');
    expect((await readAsset(asset.id)).approval).toBeFalsy();

    await press('Send to 1 person');
    await expectEventually(() => readAsset(asset.id), {
      approval: { approverCount: 1 },
    });
  });

  test("the Player's Ask again sends no version newer than the one on screen", async () => {
    const { asset } = await requestApproval();
    await server.seedVersion(studio, asset);
    await openPlayer(studio.admin, asset);
    await expectText('Ask again');
    const releaseRequests = holdRequests(/\/changes\?|\/ask-again/);
    await press('Ask again');
    await server.seedVersion(studio, asset);
    releaseRequests();
    await expectText('Clip.mp4 is now at v3.');
    expect((await readAsset(asset.id)).approval).toBeFalsy();
  });

  test("the record reaches the system's share sheet as a PDF", async () => {
    const { asset } = await requestApproval();
    await studio.reviewer.patch(`/assets/${asset.id}`, {
      status: 'approved',
      updatedAt: new Date().toISOString(),
    });
    await openApp(studio.admin);
    const { bytes } = await exportFile(/Inbox/, /^Waiting/, 'Record');
    expect(String(bytes.subarray(0, 5))).toBe('%PDF-');
  });
});
