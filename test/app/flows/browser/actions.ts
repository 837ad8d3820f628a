import { waitForScreen } from '../../entry/support/launchApp';
import {
  getAccessibleName,
  listNativeViews,
} from '../../entry/support/nativeViews';
import {
  expectTiles,
  goOffline,
  openBrowser,
  readAsset,
  seedTakes,
  selectTiles,
} from '../support/appSteps';
import { loseNextReply, setOnline } from '../support/networkSteps';
import { server } from '../support/remoteServer';
import {
  expectEventually,
  expectNoText,
  expectState,
  expectText,
  press,
} from '../support/screenSteps';
import { studio } from '../support/setUpFlows';

describe("the Browser's actions", () => {
  test('a partly refused bulk delete leaves the refused item selected, and its Undo shows the rest', async () => {
    const { member } = studio;
    await server.seedFolder(studio, [
      { name: 'Mine 1', uploaderId: member.id },
      { name: 'Mine 2', uploaderId: member.id },
      { name: 'Theirs' },
      { name: 'Unselected' },
    ]);
    await openBrowser({ user: member });
    await selectTiles('Mine 1', 'Mine 2', 'Theirs');
    await press('Delete');
    await expectText('2 of 3 done');
    await expectTiles(['Theirs', 'Unselected']);

    await press('Undo');
    await expectTiles(['Mine 1', 'Mine 2', 'Theirs', 'Unselected']);
    await expectState('Theirs', 'checked');
    await expectText('1 selected');
  });

  test('a delete whose reply is lost is reported as unconfirmed', async () => {
    await seedTakes(1);
    await openBrowser();
    loseNextReply(/items\/delete$/);
    await press('Actions for Take 1', 'Delete');
    await expectText('0 of 1 confirmed');
  });

  test('offline, deleting says that it needs a connection, while a Rating is queued', async () => {
    const [assetId] = await seedTakes(2);
    await openBrowser();
    await goOffline();
    await selectTiles('Take 1', 'Take 2');
    await press('Delete');
    await expectText('Deleting needs a connection.');

    await press('Rating', '3 stars');
    await expectText('Rated 3 stars');
    setOnline(true);
    await expectEventually(() => readAsset(assetId), { rating: 3 });
  });

  test("pressing a tile's Status or Rating edits it", async () => {
    const [assetId] = await seedTakes(1);
    await openBrowser();
    await press(/^Status of Take 1/, 'Needs review');
    await press(/^Rating of Take 1/, '4 stars');
    await expectEventually(() => readAsset(assetId), {
      status: 'needs_review',
      rating: 4,
    });
  });

  test('a reviewer is offered nothing that changes files', async () => {
    await seedTakes(1);
    await openBrowser({ user: studio.reviewer });
    await expectNoText(/^Add$/m);
    await selectTiles('Take 1');
    await expectEventually(
      () =>
        listNativeViews()
          .filter(({ props }) => props.role === 'toolbar')
          .map(({ children }) =>
            children.map(getAccessibleName).join(' ').trim(),
          ),
      ['Status'],
    );
  });

  test("a selection's previews are rebuilt", async () => {
    const path = await server.createStill();
    const still = await server.ingestFile(studio, path, { name: 'A.jpg' });
    await server.ingestFile(studio, path, { name: 'B.jpg' });
    await openBrowser();
    await selectTiles('A.jpg', 'B.jpg');
    await press('More', 'Rebuild preview', 'Rebuild');
    await expectText('Rebuilding 2 previews');
    await waitForScreen(async () =>
      expect((await readAsset(still.id)).thumbKey).not.toBe(still.thumbKey),
    );
  });
});
