export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface MeasuredElement {
  kind: 'control' | 'label' | 'icon' | 'list';
  name: string;
  box: Box;
  /** The part of `box` that is on screen now. */
  visibleBox: Box;
  /** The part of `box` that scrolling can bring on screen, inside the safe area. */
  reachableBox: Box;
  /** Layers pass over each other by design: a list, a toast, an icon's badge, and the screen that holds them. */
  layerIndex: number;
  /** It is in a row that scrolls sideways and has not been scrolled. */
  isInUnscrolledRow: boolean;
  /** An opaque element of its layer is painted over it. */
  isCovered: boolean;
  /** For a label that ends in an ellipsis, the characters that remain. */
  truncatedText?: string;
  lineCount?: number;
}

interface Clipper {
  element: Element;
  overflowX: string;
  overflowY: string;
  bounds: Box;
}

/**
 * Runs in the page, so it can use nothing outside its body. An open sheet is measured alone.
 * Returns the `MeasuredElement`s as JSON, which Playwright transfers much faster than objects.
 */
export function measureElements(insets: Box): string {
  const CONTROL =
    'button, a[href], input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=menuitem]';
  // Users place pins and zoom the picture, so its content may overlap or leave the stage.
  const USER_POSITIONED = '[data-testid=picture]';
  // A taller drawing is a picture, such as a waveform.
  const MAX_ICON_HEIGHT = 48;
  const viewport = { left: 0, top: 0, right: innerWidth, bottom: innerHeight };
  const safeArea = {
    ...insets,
    right: innerWidth - insets.right,
    bottom: innerHeight - insets.bottom,
  };
  // As in a mail. The app's pages scroll only inside their lists.
  const isDocumentScrollable =
    getComputedStyle(document.body).overflowY === 'visible' &&
    document.documentElement.scrollHeight > innerHeight;
  const textMeasurer = document.createElement('canvas').getContext('2d');
  const elements: MeasuredElement[] = [];
  const layers: Element[] = [];

  const isScrolling = (overflow: string) => /auto|scroll/.test(overflow);

  function memoize<Result>(compute: (element: Element) => Result) {
    const results = new Map<Element, Result>();
    return (element: Element) => {
      if (!results.has(element)) {
        results.set(element, compute(element));
      }
      return results.get(element);
    };
  }

  /** Those of `element` and its ancestors that clip their content, innermost first. */
  const listClippers = memoize((element): Clipper[] => {
    if (!element) {
      return [];
    }
    const { overflowX, overflowY } = getComputedStyle(element);
    const outerClippers = listClippers(element.parentElement);
    if (overflowX === 'visible' && overflowY === 'visible') {
      return outerClippers;
    }
    const bounds = element.getBoundingClientRect();
    return [{ element, overflowX, overflowY, bounds }, ...outerClippers];
  });

  const findLayer = memoize(
    element =>
      element.closest('[role=status][aria-live], [data-testid=icon-badge]') ??
      listClippers(element.parentElement).find(({ overflowY }) =>
        isScrolling(overflowY),
      )?.element ??
      document.body,
  );

  function clipBox(element: Element, box: Box, screen: Box) {
    const [visibleBox, reachableBox] = [{ ...box }, { ...box }];
    let isInUnscrolledRow = false;
    for (const [property, start, end] of [
      ['overflowX', 'left', 'right'],
      ['overflowY', 'top', 'bottom'],
    ]) {
      let canScroll = false;
      const applyBounds = (bounds: Box) => {
        for (const target of canScroll
          ? [visibleBox]
          : [visibleBox, reachableBox]) {
          target[start] = Math.max(target[start], bounds[start]);
          target[end] = Math.min(target[end], bounds[end]);
        }
      };
      for (const clipper of listClippers(element.parentElement)) {
        if (isScrolling(clipper[property])) {
          canScroll = true;
          isInUnscrolledRow ||=
            start === 'left' && clipper.element.scrollLeft === 0;
        }
        if (clipper[property] !== 'visible') {
          applyBounds(clipper.bounds);
        }
      }
      canScroll ||= start === 'top' && isDocumentScrollable;
      applyBounds(screen);
    }
    return { visibleBox, reachableBox, isInUnscrolledRow };
  }

  const opaqueElements = [...document.body.querySelectorAll(':not(svg *)')]
    .filter(
      element =>
        element.checkVisibility({ opacityProperty: true }) &&
        getComputedStyle(element).backgroundColor.startsWith('rgb('),
    )
    .map(element => ({ element, bounds: element.getBoundingClientRect() }));

  /** Topmost first. Hit testing reports that order only for elements that take pointer events. */
  function sortByPaintOrder(candidates: Element[], x: number, y: number) {
    const restoreSteps = candidates
      .filter(element => getComputedStyle(element).pointerEvents === 'none')
      .map(({ style }: HTMLElement) => {
        const { pointerEvents } = style;
        style.setProperty('pointer-events', 'auto', 'important');
        return () => style.setProperty('pointer-events', pointerEvents);
      });
    const stack = document.elementsFromPoint(x, y);
    restoreSteps.forEach(restore => restore());
    return stack.filter(element => candidates.includes(element));
  }

  function isCoveredAt(element: Element, x: number, y: number) {
    const covers = opaqueElements
      .filter(
        ({ element: other, bounds }) =>
          x >= bounds.left &&
          x <= bounds.right &&
          y >= bounds.top &&
          y <= bounds.bottom &&
          !element.contains(other) &&
          !other.contains(element) &&
          findLayer(other) === findLayer(element),
      )
      .map(cover => cover.element);
    return (
      covers.length > 0 &&
      sortByPaintOrder([element, ...covers], x, y).indexOf(element) > 0
    );
  }

  function isCovered(element: Element, { left, top, right, bottom }: Box) {
    return (
      right - left > 4 &&
      bottom - top > 4 &&
      [left + 2, right - 2].some(x =>
        isCoveredAt(element, x, (top + bottom) / 2),
      )
    );
  }

  /** The start of `text` that fits `width` with an ellipsis, in the font of `element`. */
  function truncateText(element: Element, text: string, width: number) {
    const { fontWeight, fontSize, fontFamily } = getComputedStyle(element);
    textMeasurer.font = `${fontWeight} ${fontSize} ${fontFamily}`;
    let result = '';
    for (const character of text) {
      if (textMeasurer.measureText(`${result}${character}…`).width > width) {
        break;
      }
      result += character;
    }
    return result;
  }

  function measureLabel(element: Element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    const textBox = range.getBoundingClientRect();
    const frame = element.getBoundingClientRect();
    const { overflowX, lineHeight } = getComputedStyle(element);
    const isClipping = overflowX !== 'visible';
    const box = {
      left: textBox.left,
      top: Math.max(textBox.top, frame.top),
      right: isClipping ? Math.min(textBox.right, frame.right) : textBox.right,
      bottom: Math.min(textBox.bottom, frame.bottom),
    };
    const lineCount =
      Math.round((box.bottom - box.top) / parseFloat(lineHeight)) || 1;
    if (
      !isClipping ||
      (textBox.right <= frame.right + 0.1 && textBox.bottom <= frame.bottom + 4)
    ) {
      return { box, lineCount };
    }
    // A name that is shortened in the middle continues in an adjoining label.
    const next = element.nextElementSibling;
    const tail =
      next && Math.abs(next.getBoundingClientRect().left - frame.right) < 1
        ? next.textContent
        : '';
    const head = truncateText(
      element,
      element.textContent,
      (box.right - box.left) * lineCount,
    );
    return { box, lineCount, truncatedText: head + tail };
  }

  function addElement(
    element: Element,
    values: Pick<MeasuredElement, 'kind'> & Partial<MeasuredElement>,
  ) {
    const { left, top, right, bottom } = element.getBoundingClientRect();
    const box = values.box ?? { left, top, right, bottom };
    // The background of a control or a list may extend under a system bar.
    const isContent = values.kind !== 'control' && values.kind !== 'list';
    const clipping = clipBox(element, box, isContent ? safeArea : viewport);
    const layer = findLayer(element);
    if (!layers.includes(layer)) {
      layers.push(layer);
    }
    const owner = element.closest(`[aria-label], ${CONTROL}`);
    elements.push({
      name:
        element.ariaLabel ||
        element.textContent ||
        owner?.ariaLabel ||
        owner?.textContent ||
        '',
      box,
      layerIndex: layers.indexOf(layer),
      isCovered: isContent && isCovered(element, clipping.visibleBox),
      ...clipping,
      ...values,
    });
  }

  function visitElement(element: Element) {
    const style = getComputedStyle(element);
    const { width, height } = element.getBoundingClientRect();
    const isCollapsed = style.overflow !== 'visible' && width * height < 1;
    const isInactivePage =
      element.ariaHidden === 'true' &&
      style.position === 'absolute' &&
      style.inset === '0px';
    if (
      style.display === 'none' ||
      style.visibility === 'hidden' ||
      style.opacity === '0' ||
      isCollapsed ||
      isInactivePage ||
      element.matches(USER_POSITIONED)
    ) {
      return;
    }
    if (element.matches(CONTROL)) {
      addElement(element, { kind: 'control' });
    } else if (
      isScrolling(style.overflowY) &&
      element.scrollHeight > height + 1
    ) {
      addElement(element, { kind: 'list' });
    }

    const hasText = [...element.childNodes].some(
      node => node instanceof Text && node.data.trim(),
    );
    if (element.matches('svg') && height <= MAX_ICON_HEIGHT) {
      addElement(element, { kind: 'icon' });
    } else if (hasText && !element.matches('textarea')) {
      addElement(element, {
        kind: 'label',
        name: element.textContent,
        ...measureLabel(element),
      });
    } else {
      [...element.children].forEach(visitElement);
    }
  }

  visitElement(
    [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body,
  );
  return JSON.stringify(elements);
}
