// Testing Library's queries visit every React component, which is slow for the whole app.
// These read only the tree of native views.
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

let sharedTree;

export function discardViewTree() {
  sharedTree = undefined;
}

/** Serializes the screen once for all the synchronous queries in `readViews`. */
export function shareViewTree(readViews) {
  sharedTree = screen.toJSON();
  try {
    return readViews();
  } finally {
    discardViewTree();
  }
}

/** The native views under `root` in tree order, without the subtrees that `isExcluded` matches. */
export function listNativeViews(
  isExcluded = _view => false,
  root = sharedTree ?? screen.toJSON(),
) {
  const views = [];
  const visitNode = node => {
    if (node?.type && !isExcluded(node)) {
      views.push(node);
      node.children?.forEach(visitNode);
    }
  };
  [root].flat().forEach(visitNode);
  return views;
}

export function isHidden({ props }) {
  return Boolean(
    props['aria-hidden'] ||
    props.accessibilityElementsHidden ||
    StyleSheet.flatten(props.style)?.display === 'none',
  );
}

/** Whether no touch reaches the view's content. */
export function isInert({ props }) {
  return ['none', 'box-only'].includes(
    props.pointerEvents ?? StyleSheet.flatten(props.style)?.pointerEvents,
  );
}

export function getLabel({ props }): string | undefined {
  return props['aria-label'] ?? props.accessibilityLabel;
}

/** What a screen reader says: the view's label, or else its content. */
export function getAccessibleName(node): string {
  if (typeof node === 'string') {
    return node;
  }
  if (isHidden(node)) {
    return '';
  }
  return (
    getLabel(node) ??
    (node.children ?? [])
      .map(getAccessibleName)
      .filter(Boolean)
      .join(node.type === 'Text' ? '' : ' ')
  );
}
