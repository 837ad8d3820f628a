import { flattenObject, uniqBy } from 'es-toolkit';
import { i18n } from '../../../src/i18n';
import type { Box, MeasuredElement } from './measureElements';

/** In characters, for each line of a truncated name. */
const MIN_NAME_LENGTH = 10;
/** Two touch targets. */
const MIN_LIST_HEIGHT = 88;
/** The boxes of glyphs and icons include about this much empty margin. */
const TOLERANCE = 2;
const CONTENT_KINDS = ['label', 'icon'];

/** A user's name for something may be shortened. The app's own labels may not. */
const APP_LABELS = new Set(
  Object.values(flattenObject(i18n.getDataByLanguage('en'))),
);

const getWidth = (box: Box) => Math.max(0, box.right - box.left);
const getHeight = (box: Box) => Math.max(0, box.bottom - box.top);
const formatSize = (box: Box) =>
  `${Math.round(getWidth(box))}×${Math.round(getHeight(box))}`;

function describeElement({ kind, name, box }: MeasuredElement) {
  return `${kind} "${name.slice(0, 40)}" at ${Math.round(box.left)},${Math.round(box.top)}`;
}

function isSmaller(part: Box, whole: Box) {
  return (
    getWidth(part) < getWidth(whole) - TOLERANCE ||
    getHeight(part) < getHeight(whole) - TOLERANCE
  );
}

function hasArea(box: Box) {
  return getWidth(box) > TOLERANCE && getHeight(box) > TOLERANCE;
}

function findOwnFault(element: MeasuredElement): string | undefined {
  const {
    kind,
    name,
    box,
    visibleBox,
    reachableBox,
    truncatedText,
    lineCount,
  } = element;
  if (kind === 'list') {
    return getHeight(reachableBox) < MIN_LIST_HEIGHT
      ? `scrolls in only ${formatSize(reachableBox)}`
      : undefined;
  }
  if (isSmaller(reachableBox, box)) {
    return `is clipped from ${formatSize(box)} to ${formatSize(reachableBox)}`;
  }
  // A wide icon is a row of symbols, such as a rating, which reads as another value when it is cut.
  const isTextLike =
    kind === 'label' || (kind === 'icon' && getWidth(box) > 2 * getHeight(box));
  if (
    element.isInUnscrolledRow &&
    isTextLike &&
    hasArea(visibleBox) &&
    visibleBox.right < box.right - TOLERANCE
  ) {
    return 'is cut by the edge of a horizontal scroll view';
  }
  if (element.isCovered) {
    return 'is covered';
  }
  if (
    truncatedText !== undefined &&
    (APP_LABELS.has(name) ||
      [...truncatedText].length / lineCount < MIN_NAME_LENGTH)
  ) {
    return `is truncated to "${truncatedText}"`;
  }
  if (
    lineCount > name.split(/[\s-]/).length &&
    name.length / lineCount < MIN_NAME_LENGTH / 2
  ) {
    return 'wraps inside a word';
  }
}

function isOverlapping(first: MeasuredElement, second: MeasuredElement) {
  const intersection = {
    left: Math.max(first.visibleBox.left, second.visibleBox.left),
    top: Math.max(first.visibleBox.top, second.visibleBox.top),
    right: Math.min(first.visibleBox.right, second.visibleBox.right),
    bottom: Math.min(first.visibleBox.bottom, second.visibleBox.bottom),
  };
  if (first.layerIndex !== second.layerIndex || !hasArea(intersection)) {
    return false;
  }
  // A touch target may extend over a label, and a tile's button lies under its smaller buttons.
  return first.kind === 'control' && second.kind === 'control'
    ? isSmaller(intersection, first.visibleBox) &&
        isSmaller(intersection, second.visibleBox)
    : CONTENT_KINDS.includes(first.kind) && CONTENT_KINDS.includes(second.kind);
}

/** One sentence for each element that is clipped, covered, truncated or overlapped. */
export function listLayoutFaults(elements: MeasuredElement[]): string[] {
  const faults = elements.flatMap((element, index) => {
    const overlapped = elements
      .slice(0, index)
      .find(other => isOverlapping(element, other));
    const text =
      findOwnFault(element) ??
      (overlapped && `overlaps ${describeElement(overlapped)}`);
    return text ? [{ element, text }] : [];
  });
  // The rows of a list repeat one fault.
  return uniqBy(
    faults,
    ({ element, text }) =>
      `${element.kind} ${element.box.left} ${text.split('"')[0]}`,
  ).map(({ element, text }) => `${describeElement(element)} ${text}`);
}
