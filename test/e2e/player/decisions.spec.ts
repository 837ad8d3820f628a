import { seedAsset, seedVisitor } from '../../support/studio';
import { setStatus } from '../../support/teamSteps';
import { seedVersion } from '../../support/versions';
import { getButton, getHeading } from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { getPlayerPath } from './playerPage';

const seedScript = studio =>
  seedAsset(studio, {
    name: 'Script.pdf',
    media: { kind: 'file', mime: 'application/pdf', durationMs: null },
  });

test('a member approves over an objection, sets it aside, and withdraws', async ({
  studio,
  openApp,
}) => {
  const asset = await seedScript(studio);
  await setStatus(await seedVisitor(studio, [asset]), asset.id, 'rejected');
  const page = await openApp(studio.member, getPlayerPath(asset));

  await getButton(page, 'Approve').tap();
  await getButton(
    page,
    /^Decisions: Approved, but changes are requested/,
  ).tap();
  await getButton(page, 'Set aside').tap();
  await getHeading(page, 'Set this decision aside?').waitFor();
  await getButton(page, 'Set aside').tap();
  await expect(getButton(page, 'Decisions: You approved')).toBeVisible();

  await getButton(page, 'Approved').tap();
  await getButton(page, 'Withdraw approval').tap();
  await expect(
    getButton(page, 'Decisions: Waiting for a decision'),
  ).toBeVisible();
  await expect(getButton(page, 'Status: Needs review')).toBeVisible();
});

test('on a phone on its side, a new version is announced and takes the Status control', async ({
  studio,
  openApp,
}) => {
  const asset = await seedScript(studio);
  const page = await openApp(studio.member, getPlayerPath(asset), {
    viewport: { width: 844, height: 390 },
  });
  await getButton(page, 'Status: No status').waitFor();
  await seedVersion(studio, asset);

  const notice = getButton(page, "You're viewing v1. Open v2");
  await expect(notice).toBeVisible();
  await expect(getButton(page, /^Status/)).toHaveCount(0);
  await notice.tap();
  await expect(getButton(page, 'Status: Needs review')).toBeVisible();
});
