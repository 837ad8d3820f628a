import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { addApprovers } from '../e2e/approvals/approvalSteps';
import { getPlayerPath } from '../e2e/player/playerPage';
import { changeView, getButton, getHeading } from '../e2e/support/browserSteps';
import { expect, test } from '../e2e/support/fixtures';
import { chooseItemAction } from '../e2e/support/folderSteps';
import { openRequestShare, requestApproval } from '../support/approvalSteps';
import { postComment } from '../support/comments';
import { createUser, type Studio } from '../support/studio';
import { setStatus } from '../support/teamSteps';
import { seedVersion } from '../support/versions';
import { captureScreen, captureSheet } from './support/captureScreen';
import { uploadStill } from './support/uploadStill';

const NAMES = [
  'Glacier teaser',
  'Poster night',
  'Alpine spot',
  'Dusk cutdown',
  'Key art',
];
const MESSAGE = 'The warmer grade and new opening are in.';

const getDueDate = (dayCount: number) =>
  endOfDay(addDays(new Date(), dayCount));

/** Two requests for the admin, and the admin's own: one late, one with changes requested, one signed off. */
async function seedRequests(studio: Studio) {
  const { server, admin, member, reviewer, project } = studio;
  const rae = await createUser(server, 'Rae Silva');
  const lee = await createUser(server, 'Lee Park');
  const [teaser, poster, firstSpot, dusk, keyArt] = await Promise.all(
    NAMES.map((name, seed) =>
      uploadStill(admin, project.rootFolderId, seed, `${name}.jpg`),
    ),
  );
  const spot = await seedVersion(studio, firstSpot);
  await requestApproval(member, [teaser], [admin], {
    dueAt: getDueDate(0),
    message: MESSAGE,
  });
  await requestApproval(member, [poster], [admin], { dueAt: getDueDate(3) });

  const late = await requestApproval(admin, [spot], [reviewer, rae, lee], {
    dueAt: getDueDate(-1),
    message: MESSAGE,
  });
  await setStatus(reviewer, spot.id, 'approved');
  await setStatus(
    await openRequestShare(studio, late, rae),
    spot.id,
    'approved',
  );
  const declined = await requestApproval(admin, [dusk], [rae, lee]);
  const objector = await openRequestShare(studio, declined, rae);
  for (const text of ['Too dark.', 'The logo is late.', 'And too small.']) {
    await postComment(objector, dusk, { text });
  }
  await setStatus(objector, dusk.id, 'rejected');
  const signedOff = await requestApproval(admin, [keyArt], [rae, lee]);
  for (const user of [rae, lee]) {
    await setStatus(
      await openRequestShare(studio, signedOff, user),
      keyArt.id,
      'approved',
    );
  }
  return { lee, late, spot, dusk };
}

test('approval requests', async ({ server, studio, openApp }) => {
  const { admin, project } = studio;
  const { lee, late, spot, dusk } = await seedRequests(studio);
  const page = await openApp(admin, '/app/inbox');
  await expect(getButton(page, /left 3 comments/)).toBeVisible();
  await getButton(page, 'Mark all read').tap();
  await expect(getButton(page, /^Unread/)).toHaveCount(0);
  await captureScreen(page, 'approvals-activity');
  await page.getByRole('checkbox', { name: 'Mentions' }).tap();
  await expect(getButton(page, 'Show everything')).toBeVisible();
  await captureScreen(page, 'inbox-no-matches');
  await page.getByRole('tab', { name: /^Waiting/ }).tap();
  await expect(getButton(page, 'Remind')).toBeVisible();
  await captureScreen(page, 'approvals-waiting');
  await getButton(page, /^Alpine spot/).tap();
  await expect(getButton(page, 'Edit')).toBeVisible();
  await captureScreen(page, 'approvals-request');
  await captureSheet(page, 'Cancel request', 'approvals-cancel');
  await getButton(page, "The guests' link").tap();
  await expect(page.getByText('1 view · 1 of 2 approved')).toBeVisible();
  await captureScreen(page, 'approvals-share-details');

  await page.goto(getPlayerPath(spot));
  await expect(getButton(page, /^Decisions/)).toBeVisible();
  await captureScreen(page, 'approvals-player');
  await captureSheet(page, /^Decisions/, 'approvals-decisions');
  await seedVersion(studio, dusk);
  await page.goto(getPlayerPath(dusk));
  await expect(getButton(page, 'Ask again')).toBeVisible();
  await captureScreen(page, 'approvals-ask-again');

  await page.goto(`/app/projects/${project.id}`);
  await expect(page.getByText('v2 · 2 of 3 approved')).toBeVisible();
  await captureScreen(page, 'approvals-tiles');
  await changeView(page, 'List');
  await captureScreen(page, 'approvals-list');
  await chooseItemAction(page, 'Alpine spot.jpg', 'Request approval');
  await captureSheet(page, /^Add a person/, 'approvals-picker');
  await addApprovers(page, ['Alex Lund', 'Rae Silva', 'Lee Park'], []);
  await getButton(page, /^Due/).tap();
  await page
    .getByRole('textbox', { name: 'Due' })
    .fill(format(getDueDate(6), 'yyyy-MM-dd'));
  await getButton(page, 'Done').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('textbox', { name: 'Message' }).fill(MESSAGE);
  await captureScreen(page, 'approvals-form');

  const { url } = await admin.get(`/shares/${late.shareId}`);
  const guestPage = await openApp(lee, url);
  await expect(getHeading(guestPage, 'Alpine spot').first()).toBeVisible();
  await captureScreen(guestPage, 'approvals-share');
  for (const [name, { email }, phrase] of [
    ['guest', lee, 'approve v2 of'],
    ['member', admin, 'approve Glacier'],
    ['result', admin, 'sign-off'],
  ] as const) {
    await guestPage.goto('about:blank');
    await guestPage.setContent(
      server.mailbox.mails.find(
        ({ to, subject }) => to === email && subject.includes(phrase),
      ).html,
    );
    await captureScreen(guestPage, `mail-approval-${name}`, {
      sizes: ['phone'],
    });
  }
});

test('nothing waiting', async ({ studio, openApp }) => {
  const page = await openApp(studio.reviewer, '/app/inbox?tab=waiting');
  await expect(getHeading(page, 'Nothing is waiting')).toBeVisible();
  await captureScreen(page, 'approvals-waiting-empty');
});
