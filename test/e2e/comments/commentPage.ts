import { writeFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { listComments } from '../../support/comments';
import { getPointIn } from '../../support/touch';
import { controlPlayer, getPlayerPath } from '../player/playerPage';

export async function createTextFile(name: string) {
  const path = test.info().outputPath(name);
  await writeFile(path, 'Some notes');
  return path;
}

/** Opens `asset` in the Player, and returns its controls with those of the comments. */
export async function openComments(
  openApp,
  user,
  asset,
  { commentId, ...options } = {},
) {
  const query = commentId ? `?commentId=${commentId}` : '';
  const page = await openApp(user, getPlayerPath(asset) + query, options);
  const player = await controlPlayer(page);
  const { getButton, touch, picture } = player;
  const input = page.getByRole('textbox', { name: 'Comment', exact: true });
  const rows = page.getByRole('article');
  const dialog = page.getByRole('dialog');
  const getRow = (text: string) => rows.filter({ hasText: text });
  const tapInRow = (text: string, name: string | RegExp) =>
    getRow(text).getByRole('button', { name, exact: true }).tap();

  return {
    ...player,
    input,
    rows,
    dialog,
    selectedRow: page.locator('article[aria-current=true]'),
    skiaCanvas: page.getByTestId('comment-overlay').locator('canvas'),
    getRow,
    tapInRow,
    async sendText(text: string) {
      await input.fill(text);
      await getButton('Send').tap();
      await expect(input).toHaveValue('');
    },
    async chooseAction(text: string, name: string) {
      await tapInRow(text, 'Comment actions');
      await dialog.getByRole('button', { name }).tap();
    },
    async attachFiles(files) {
      await getButton('Attach').tap();
      const chooser = page.waitForEvent('filechooser');
      await getButton('Files').tap();
      await (await chooser).setFiles(files);
    },
    /** Moves one finger through `points`, given as fractions of the picture. One point is a tap. */
    async tracePicture(...points: number[][]) {
      await player.getSettledPictureBox();
      const [start, ...rest] = await Promise.all(
        points.map(([x, y]) => getPointIn(picture, x, y)),
      );
      await touch.touchDown(start);
      for (const point of rest) {
        await touch.moveTo([point], Math.ceil(8 / rest.length));
      }
      await touch.touchUp();
    },
    /** The server's comments, once there are `expectedCount`. */
    async waitForStored(expectedCount: number) {
      await expect
        .poll(() => listComments(user, asset))
        .toHaveLength(expectedCount);
      return listComments(user, asset);
    },
  };
}
