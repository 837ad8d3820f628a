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
  /** Layers pass over each other by design: a list, a toast, and the screen that holds them. */
  layerIndex: number;
  /** It is in a row that scrolls sideways and has not been scrolled. */
  isInUnscrolledRow: boolean;
  /** An opaque element of its layer is painted over it. */
  isCovered: boolean;
  /** For a label that ends in an ellipsis, the characters that remain. */
  truncatedText?: string;
  lineCount?: number;
}

/** Runs in the page, so it can use nothing outside its body. An open sheet is measured alone. */
export function measureElements(insets: Box): MeasuredElement[] {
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
  const textMeasurer = document.createElement('canvas').getContext('2d');
  const elements: MeasuredElement[] = [];
  const layers: Element[] = [];

  const isScrolling = (overflow: string) => /auto|scroll/.test(overflow);

  function listAncestors({ parentElement }: Element): Element[] {
    return parentElement
      ? [parentElement, ...listAncestors(parentElement)]
      : [];
  }

  function findLayer(element: Element) {
    return (
      element.closest('[role=status][aria-live]') ??
      listAncestors(element).find(ancestor =>
        isScrolling(getComputedStyle(ancestor).overflowY),
      ) ??
      document.body
    );
  }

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
      for (const ancestor of listAncestors(element)) {
        const overflow = getComputedStyle(ancestor)[property];
        if (isScrolling(overflow)) {
          canScroll = true;
          isInUnscrolledRow ||= start === 'left' && ancestor.scrollLeft === 0;
        }
        if (overflow !== 'visible') {
          applyBounds(ancestor.getBoundingClientRect());
        }
      }
      applyBounds(screen);
    }
    return { visibleBox, reachableBox, isInUnscrolledRow };
  }

  function isCovered(element: Element, { left, top, right, bottom }: Box) {
    const isOpaqueCover = (other: Element) =>
      !element.contains(other) &&
      other.checkVisibility({ opacityProperty: true }) &&
      getComputedStyle(other).backgroundColor.startsWith('rgb(') &&
      findLayer(other) === findLayer(element);
    return (
      right - left > 4 &&
      bottom - top > 4 &&
      [left + 2, right - 2].some(x => {
        const stack = document.elementsFromPoint(x, (top + bottom) / 2);
        return stack
          .slice(0, Math.max(0, stack.indexOf(element)))
          .some(isOpaqueCover);
      })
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

  // Hit testing reports paint order only for elements that take pointer events.
  const hitTestStyle = document.createElement('style');
  hitTestStyle.textContent = '@layer { * { pointer-events: auto !important } }';
  document.head.append(hitTestStyle);
  visitElement(
    [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body,
  );
  hitTestStyle.remove();
  return elements;
}
