import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import {
  expectFieldValue,
  expectNoText,
  expectState,
  expectText,
  fillField,
  press,
} from '../flows/support/screenSteps';
import { waitForText } from './support/launchApp';
import { listNativeViews } from './support/nativeViews';

/** While a modal shows, Android gives Back to its dialog. */
function pressBack() {
  const modal = listNativeViews().findLast(({ type }) => type === 'Modal');
  return act(async () => {
    if (modal) {
      modal.props.onRequestClose();
    } else {
      DeviceEventEmitter.emit('hardwareBackPress');
    }
  });
}

async function drawStroke() {
  let element = await waitForText('Drawing area');
  while (!element.props.gesture) {
    element = element.parent;
  }
  const { config } = element.props.gesture;
  const buildEvent = x => ({
    allTouches: [{ x, y: 20 }],
    changedTouches: [{ x, y: 20 }],
  });
  await act(async () => {
    config.onTouchesDown(buildEvent(20));
    config.onTouchesMove(buildEvent(90));
    config.onTouchesUp(buildEvent(90));
    config.onFinalize();
  });
}

export function defineBackTests(openLink) {
  describe('Back', () => {
    test('closes a sheet, then leaves multi-select, then goes up', async () => {
      await openLink('app/projects/:project');
      await expectText(/^Still/m);
      await press('More', 'Select');
      await expectText('Select items');
      await press('Still.jpg', 'Status');
      await expectText(/^Approved/m);

      await pressBack();
      await expectNoText(/^Approved/m);
      await expectText('1 selected');

      await pressBack();
      await expectNoText('1 selected');
      await expectText(/^Still/m);

      await pressBack();
      await expectNoText(/^Still/m);
      await expectText('North Studio');
    });

    test('ends full screen, then Compare, then closes the Player', async () => {
      await openLink('app/projects/:project/assets/:recut');
      await press('Versions, showing v2', 'Compare with v1');
      await expectText('Stop comparing');
      await press('Full screen');
      await expectText('Exit full screen');

      await pressBack();
      await expectNoText('Exit full screen');
      await expectText('Stop comparing');

      await pressBack();
      await expectNoText('Stop comparing');
      await expectText('Versions, showing v2');

      await pressBack();
      await expectNoText('Versions, showing v2');
    });

    test('asks before it discards a drawing, and stays in the Player', async () => {
      await openLink('app/projects/:project/assets/:image');
      await press('Draw');
      await drawStroke();
      await expectState('Save', 'disabled', false);

      await pressBack();
      await press('Discard');
      await expectNoText('Drawing area');
      await expectText('A note on Still');
    });

    test('asks before it leaves an edited form, and a second Back keeps the text', async () => {
      await openLink('app/projects/:project/share?shareId=:share');
      await fillField('Title', 'Round 2');
      await pressBack();
      await expectText('Discard your changes?');

      await pressBack();
      await expectFieldValue('Title', 'Round 2');
    });
  });
}
