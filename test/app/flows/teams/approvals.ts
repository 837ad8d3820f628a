import { openApp } from '../support/appSteps';
import { exportFile } from '../support/fileSteps';
import { server } from '../support/remoteServer';
import { expectEventually, press } from '../support/screenSteps';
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
