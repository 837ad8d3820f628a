import { range } from 'es-toolkit';
import { getClipPath } from '../../dev/demo/media/clips';
import { renderStill } from '../../dev/demo/media/renderStill';
import { buildShareLink } from '../../domain/shareRules';
import { createTextFile, openComments } from '../e2e/comments/commentPage';
import { getPlayerPath, uploadAsset } from '../e2e/player/playerPage';
import { openShare } from '../e2e/shares/sharePage';
import { getHeading } from '../e2e/support/browserSteps';
import { expect, test } from '../e2e/support/fixtures';
import { getTextbox } from '../e2e/support/folderSteps';
import { postComment, uploadAttachment } from '../support/comments';
import { createShare, openNamedVisit } from '../support/shareSteps';
import {
  addMember,
  seedAsset,
  seedVisitor,
  updateProjectRow,
} from '../support/studio';
import {
  captureOpenSheet,
  captureScreen,
  captureSheet,
} from './support/captureScreen';
import { holdSecondChangesPage } from './support/holdSecondChangesPage';
import { openWithStandIn } from './support/standInSteps';

// The line above the input scrolls sideways, which its cut last item shows.
const SCROLLING_STRIP = { allowedFaults: /edge of a horizontal scroll view/ };
const CIRCLE = range(26).map(step => [
  0.46 + 0.14 * Math.cos(step / 3.8),
  0.4 + (0.2 + step / 900) * Math.sin(step / 3.8),
]);

async function seedReview(studio, clip) {
  const { admin, member, reviewer } = studio;
  const opening = await postComment(admin, clip, {
    text: 'Open two beats later, on the light.',
    timecodeMs: 500,
  });
  await postComment(member, clip, {
    text: 'Like this, @Jo Ortiz? More at example.com/moodboard',
    parentId: opening.id,
    mentionedUserIds: [admin.id],
    attachments: [
      await uploadAttachment(
        member,
        clip,
        'Reference.jpg',
        await renderStill(2),
      ),
      await uploadAttachment(member, clip, 'Timing.txt'),
    ],
  });
  await postComment(admin, clip, {
    text: 'Exactly that.',
    parentId: opening.id,
  });
  await postComment(member, clip, {
    text: 'Music swells too early here.',
    timecodeMs: 3000,
    endTimecodeMs: 4200,
    audience: 'team',
  });
  await postComment(await seedVisitor(studio, [clip]), clip, {
    text: 'Logo should hold a second longer.',
    timecodeMs: 4800,
  });
  const resolved = await postComment(reviewer, clip, {
    text: 'اللقطة داكنة قليلا هنا',
    timecodeMs: 4900,
    endTimecodeMs: 5000,
  });
  await member.patch(`/comments/${resolved.id}`, { resolved: true });
  return postComment(reviewer, clip, {
    text: 'Flare pulls the eye off the ridge. Can we soften it? 🙏',
    timecodeMs: 1800,
    annotation: {
      strokes: [
        { tool: 'pen', color: '#ffd23f', points: CIRCLE },
        {
          tool: 'arrow',
          color: '#ffd23f',
          points: [
            [0.78, 0.2],
            [0.63, 0.33],
          ],
        },
      ],
    },
  });
}

test('comments on a video', async ({ studio, openApp }) => {
  const clip = await uploadAsset(
    studio,
    getClipPath('golden-hour'),
    'Golden hour.mp4',
  );
  const { id: commentId } = await seedReview(studio, clip);
  const view = await openComments(openApp, studio.admin, clip, { commentId });
  const { page } = view;
  await expect(view.selectedRow).toBeVisible();
  await captureScreen(page, 'comments-list');
  await view.tapInRow('Open two beats', '2 replies');
  await expect(view.getButton(/^Preview Reference\.jpg/)).toBeVisible();
  await captureScreen(page, 'comments-thread');

  await captureSheet(page, /^Preview Reference\.jpg/, 'comments-attachment');
  await view.tapInRow('Open two beats', 'Comment actions');
  await captureOpenSheet(page, 'comments-menu');
  await view.chooseAction('Open two beats', 'Delete comment');
  await expect(page.getByText('Delete this comment?')).toBeVisible();
  await captureOpenSheet(page, 'comments-delete');
  await view.chooseAction('Open two beats', 'Edit comment');
  await expect(view.dialog).toHaveCount(0);
  await captureScreen(page, 'comments-edit');
  await view.getButton('Cancel editing').tap();
  await captureSheet(page, 'Attach', 'comments-attach');
  await captureSheet(page, /^Sort and filter/, 'comments-filter');
  await captureSheet(page, /^Who can read this/, 'comments-audience');

  await view.tapInRow('Logo should hold', 'Reply');
  await view.input.fill('Over to @');
  await captureScreen(page, 'comments-reply');
  await view.input.fill('');
  await view.getButton('Cancel reply').tap();
  await view.input.fill(
    'Hold this frame a little longer, and bring the title in once the sun clears the ridge.',
  );
  await captureSheet(page, 'Emoji', 'comments-emoji');
  await view.getButton('Emoji').tap();
  await getTextbox(page, 'Search emoji').fill('vectorscope');
  await expect(getHeading(page, 'No matches')).toBeVisible();
  await captureOpenSheet(page, 'comments-emoji-empty');

  await view.getButton('Draw').tap();
  await expect(view.skiaCanvas).toBeVisible();
  await view.tracePicture(...CIRCLE);
  await page.getByRole('radio', { name: 'Arrow' }).tap();
  await view.tracePicture([0.78, 0.2], [0.63, 0.33]);
  await captureScreen(page, 'comments-canvas');
  await captureSheet(page, 'Cancel', 'comments-discard');
  await view.getButton('Save').tap();
  await view.getButton('Add an end time').tap();
  await view.attachFiles([await createTextFile('Title timing notes.txt')]);
  await captureScreen(page, 'comments-composer', SCROLLING_STRIP);
});

test('comments on an image', async ({ studio, openApp }) => {
  const still = await uploadAsset(
    studio,
    await renderStill(3),
    'Forest edge.jpg',
  );
  const view = await openComments(openApp, studio.reviewer, still);
  const { page } = view;
  await expect(page.getByText('No comments yet')).toBeVisible();
  await captureScreen(page, 'comments-empty');

  const pinned = await postComment(studio.admin, still, {
    text: 'Clone out this speck.',
    anchor: { x: 0.3, y: 0.7 },
  });
  await postComment(studio.member, still, {
    text: 'Warmer in here.',
    anchor: { x: 0.5, y: 0.25, w: 0.3, h: 0.3 },
  });
  await view.getButton('Add a pin or region').tap();
  await captureScreen(page, 'comments-pinning');
  await view.tracePicture([0.98, 0.9]);

  await view.attachFiles([await createTextFile('Retouch list.txt')]);
  await expect(view.getButton('Remove Retouch list.txt')).toBeVisible();
  await captureScreen(page, 'comments-pins');
  await view.sendText('Crop this corner.');
  await view.tapInRow('Clone out', 'Reply');
  await studio.admin.delete(`/comments/${pinned.id}`);
  await view.sendText('Which one?');
  await expect(page.getByText(/^Not sent:/)).toBeVisible();
  await captureScreen(page, 'comments-errors');

  await updateProjectRow(studio, { reviewersCanComment: false });
  await expect(page.getByText('Comments are turned off here.')).toBeVisible();
  await view.chooseOption(/^Sort and filter/, 'Resolved');
  await captureScreen(page, 'comments-read-only');
});

test('pins and drafts of several audiences', async ({
  server,
  studio,
  openApp,
}) => {
  const { admin, member, project } = studio;
  const still = await uploadAsset(studio, await renderStill(3), 'Forest.jpg');
  const shareValues = { createdBy: admin.id };
  const client = await seedVisitor(studio, [still], shareValues);
  const formerClient = await seedVisitor(studio, [still], shareValues);
  await addMember(server, project, 'reviewer', 'Mika Kim');
  for (const [author, text, anchor, audience] of [
    [formerClient, 'Warmer in here.', { x: 0.3, y: 0.3, w: 0.3, h: 0.2 }],
    [client, 'Crop this corner.', { x: 0.95, y: 0.9 }],
    [member, 'This costs a day.', { x: 0.5, y: 0.7 }, 'team'],
    [member, 'Clone out this speck.', { x: 0.15, y: 0.6 }],
  ]) {
    await postComment(author, still, { text, anchor, audience });
  }
  await admin.post(`/shares/${formerClient.shareId}/revoke`);
  const view = await openComments(openApp, admin, still);
  const { page } = view;
  await expect(page.getByText('Round 1 (2) · Ended')).toBeVisible();
  await captureScreen(page, 'comments-pin-series');
  await captureSheet(page, /^Who can read this/, 'comments-share-namesakes');

  await view.input.fill('Over to @mi');
  await captureScreen(page, 'comments-mention-namesakes', SCROLLING_STRIP);
  await view.input.fill('Over budget');
  await view.tapInRow('Warmer in here', 'Reply');
  await expect(view.getButton('Use as reply')).toBeVisible();
  await captureScreen(page, 'comments-wider-reply');
  await view.getButton('Use as reply').tap();
  await expect(view.dialog).toHaveCount(0);
  await captureScreen(page, 'comments-ended-share');
});

test('comments in a light share', async ({ server, studio, openApp }) => {
  const still = await uploadAsset(studio, await renderStill(2), 'Key art.jpg');
  const share = await createShare(studio, [still], { theme: 'light' });
  const guest = await openNamedVisit(
    server.anonymous,
    share,
    'Rae Soto-Lindqvist of the Alpine brand team',
  );
  const erased = await postComment(guest, still);
  await postComment(studio.member, still, { parentId: erased.id });
  await guest.delete(`/comments/${erased.id}`);
  const comment = await postComment(guest, still, {
    text: 'The sky is close, but the magenta is stronger than in the print proof.',
    anchor: { x: 0.6, y: 0.3 },
    attachments: [
      await uploadAttachment(
        guest,
        still,
        'Print proof.jpg',
        await renderStill(0),
      ),
    ],
  });
  await postComment(guest, still, {
    text: 'Keep the tree line as it is. '.repeat(40),
  });
  const { page, getButton, getField } = await openShare(openApp, share);
  await page.goto(
    buildShareLink(server.url, share.token, {
      assetId: still.id,
      commentId: comment.id,
    }),
  );
  await expect(getButton(/^Preview Print proof/)).toBeVisible();
  await captureScreen(page, 'comments-share');
  await getField('Comment').fill('Too long. '.repeat(1001));
  await captureScreen(page, 'comments-too-long');
});

test('comments that have not arrived yet', async ({ studio, openApp }) => {
  const page = await openApp(studio.admin, '/health');
  const failSecondPage = await holdSecondChangesPage(page);
  await seedAsset(studio);
  await page.goto('/app');
  await page.getByText('Alpine spot').tap();
  await page.getByRole('button', { name: 'Clip.mp4', exact: true }).tap();
  const list = page.getByRole('region', { name: 'Comments' });
  await expect(list.getByLabel('Loading')).toBeVisible();
  await captureScreen(page, 'comments-loading');
  failSecondPage();
  await expect(list.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'comments-load-error');
});

test("a comment's link on a phone", async ({ studio, openApp }) => {
  const still = await uploadAsset(studio, await renderStill(1), 'Lake.jpg');
  await postComment(studio.member, still, {
    text: 'See https://example.com/moodboard',
  });
  const page = await openWithStandIn(
    openApp,
    'webView',
    studio.admin,
    getPlayerPath(still),
  );
  await page.getByRole('link').tap();
  await captureOpenSheet(page, 'comments-link');

  await page.context().setOffline(true);
  await page.getByRole('link').tap();
  await expect(getHeading(page, "Couldn't open this page")).toBeVisible();
  await captureScreen(page, 'comments-link-error');
});
