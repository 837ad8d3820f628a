import { act } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { waitForScreen, waitForViews } from '../../entry/support/launchApp';
import {
  getAccessibleName,
  getLabel,
  isHidden,
  isInert,
  listNativeViews,
} from '../../entry/support/nativeViews';

type Name = string | RegExp;

const SCROLL_STEP = 900;

const isControl = ({ props }) => Boolean(props.onClick);
const isField = ({ type }) => type === 'TextInput';
const isEnabled = ({ props: { accessibilityState: state } }) =>
  !state?.disabled && !state?.busy;

/** Each text, label and control name on screen, on a line of its own. */
export function readScreen() {
  return listNativeViews(isHidden)
    .filter(view => view.type === 'Text' || isControl(view) || getLabel(view))
    .map(getAccessibleName)
    .filter((line, index, lines) => line !== lines[index - 1])
    .join('\n');
}

/** The views that a finger can reach. An open modal covers all others. */
function listReachableViews() {
  const modal = listNativeViews().findLast(({ type }) => type === 'Modal');
  return listNativeViews(view => isHidden(view) || isInert(view), modal);
}

/** Of several matches, the last is on top. */
function queryView(name: Name, isCandidate) {
  const hasName = view =>
    typeof name === 'string'
      ? getAccessibleName(view) === name
      : name.test(getAccessibleName(view));
  return listReachableViews().filter(isCandidate).findLast(hasName);
}

function findView(name: Name, isCandidate) {
  return waitForViews(() => {
    const view = queryView(name, isCandidate);
    if (!view) {
      throw new Error(`No usable view is named ${name}`);
    }
    return view;
  }).catch(error => {
    error.stack = `The screen shows:\n${readScreen()}\n\n${error.stack}`;
    throw error;
  });
}

/** A render can follow the wait, so the view is queried again in the task that calls its handler. */
async function actOnView(name: Name, isCandidate, callHandler) {
  let view;
  while (!view) {
    await findView(name, isCandidate);
    view = queryView(name, isCandidate);
  }
  await act(async () => callHandler(view.props));
}

export function findField(label: Name) {
  return findView(label, isField);
}

export function listNames(role: string) {
  return listReachableViews()
    .filter(({ props }) => props.role === role)
    .map(getAccessibleName);
}

/** Presses each control in turn, once it is enabled. */
export async function press(...names: Name[]) {
  for (const name of names) {
    await actOnView(
      name,
      view => isControl(view) && isEnabled(view),
      props => props.onClick({ nativeEvent: {} }),
    );
  }
}

export async function fillField(label: Name, text: string) {
  await actOnView(label, isField, props => props.onChangeText(text));
}

export async function submitField(label: Name, text: string) {
  await fillField(label, text);
  await actOnView(label, isField, props => {
    props.onSubmitEditing({ nativeEvent: { text } });
  });
}

/** A string matches any part of a line. Anchor a pattern to a line with the `m` flag. */
export function expectText(text: Name) {
  return waitForViews(() => expect(readScreen()).toMatch(text));
}

export function expectNoText(text: Name) {
  return waitForViews(() => expect(readScreen()).not.toMatch(text));
}

export function expectFieldValue(label: string, expectedValue: string) {
  return waitForViews(() =>
    expect(
      listReachableViews()
        .filter(view => view.type === 'TextInput' && getLabel(view) === label)
        .map(({ props }) => props.value),
    ).toEqual([expectedValue]),
  );
}

/** Waits for a control whose accessibility state has `stateName`, such as `checked`, at `expectedValue`. */
export function expectState(
  name: Name,
  stateName: string,
  expectedValue = true,
) {
  return findView(
    name,
    view =>
      isControl(view) &&
      Boolean(view.props.accessibilityState[stateName]) === expectedValue,
  );
}

/** Polls `readValue` until its result has the properties of `expected`. */
export function expectEventually(readValue: () => unknown, expected: object) {
  return waitForScreen(async () =>
    expect(await readValue()).toMatchObject(expected),
  );
}

/** FlashList gives the container of its cells their total height. */
function getContentHeight(list) {
  const heights = listNativeViews(isHidden, list)
    .map(({ props }) => StyleSheet.flatten(props.style)?.height)
    .filter(Number.isFinite);
  return Math.max(SCROLL_STEP, ...heights);
}

/** Scrolls the screen's list down until it has rendered `text`. */
export function scrollToText(text: Name) {
  let y = 0;
  return waitForScreen(() => {
    const list = listReachableViews().findLast(
      view => view.type === 'RCTScrollView' && !view.props.horizontal,
    );
    // FlashList ignores an offset past its end, so it would not render a page that arrives later.
    y = Math.min(y + SCROLL_STEP, getContentHeight(list) - SCROLL_STEP);
    const size = { width: 400, height: SCROLL_STEP };
    const nativeEvent = {
      contentOffset: { x: 0, y },
      contentSize: size,
      layoutMeasurement: size,
    };
    act(() => list.props.onScroll({ nativeEvent }));
    expect(readScreen()).toMatch(text);
  });
}
