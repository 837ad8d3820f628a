import { listNativeViews } from '../../entry/support/nativeViews';
import {
  openBrowser,
  openPlayer,
  openShare,
  seedClip,
} from '../support/appSteps';
import { server } from '../support/remoteServer';
import { expectEventually, press } from '../support/screenSteps';
import { studio } from '../support/setUpFlows';

/** react-native-screens applies the options of the innermost top screen that has any. */
function readStatusBar() {
  const { statusBarStyle: style, statusBarHidden: isHidden } =
    listNativeViews().findLast(({ props }) => props.statusBarStyle).props;
  return { style, isHidden };
}

describe('the status bar of a light app', () => {
  test('is light only while the Player is open', async () => {
    await server.seedAsset(studio);
    await openBrowser();
    await press('Clip.mp4');
    await expectEventually(readStatusBar, { style: 'light' });
    await press('Back');
    await expectEventually(readStatusBar, { style: 'dark' });
  });

  test('is hidden only in full screen', async () => {
    await openPlayer(studio.admin, await seedClip());
    await press('Full screen');
    await expectEventually(readStatusBar, { isHidden: true });
    await press('Exit full screen');
    await expectEventually(readStatusBar, { isHidden: false });
  });

  test('is light over a dark share', async () => {
    const assets = [await server.seedAsset(studio)];
    await openShare(
      await server.createShare(studio, assets, { theme: 'dark' }),
    );
    await expectEventually(readStatusBar, { style: 'light' });
  });
});
