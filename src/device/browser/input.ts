import type {
  InputServices,
  SecondaryClickProps,
} from '../../shared/device/input';

/** Safari ends a composition before it sends the Enter that confirmed it, which has this code. */
const IME_KEY_CODE = 229;

const buildSecondaryClickProps: InputServices['buildSecondaryClickProps'] =
  listener => {
    const onContextMenu = ({
      nativeEvent,
    }: {
      nativeEvent: PointerEvent;
    }): void => {
      // Android sends this event for a long press too.
      if (nativeEvent.pointerType !== 'touch') {
        nativeEvent.preventDefault();
        listener({ x: nativeEvent.clientX, y: nativeEvent.clientY });
      }
    };
    return { onContextMenu } as SecondaryClickProps;
  };

export function createInputServices(): InputServices {
  // A key event doesn't name its keyboard, so this goes by how the user reached the text field.
  let mayUseTouchKeyboard = true;
  addEventListener(
    'pointerdown',
    event => {
      mayUseTouchKeyboard = event.pointerType !== 'mouse';
    },
    { capture: true },
  );
  addEventListener(
    'keydown',
    () => {
      if (!document.activeElement?.matches('input, textarea')) {
        mayUseTouchKeyboard = false;
      }
    },
    { capture: true },
  );

  const readEditorKey: InputServices['readEditorKey'] = ({ nativeEvent }) => {
    const event = nativeEvent as unknown as KeyboardEvent;
    if (event.isComposing || event.keyCode === IME_KEY_CODE) {
      return null;
    }
    if (event.key === 'Escape') {
      return 'dismiss';
    }
    const submitsOnEnter =
      event.ctrlKey ||
      event.metaKey ||
      !(event.shiftKey || event.altKey || mayUseTouchKeyboard);
    return event.key === 'Enter' && submitsOnEnter ? 'submit' : null;
  };

  return { buildSecondaryClickProps, readEditorKey };
}
