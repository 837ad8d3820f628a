function fitPage({ height, scale }: VisualViewport): void {
  // A pinch zoom shrinks the visual viewport too, and must not change the layout.
  const visibleHeight = Math.ceil(height * scale);
  const isCovered = visibleHeight < document.documentElement.clientHeight;
  const bodyHeight = isCovered ? `${visibleHeight}px` : '';
  if (document.body.style.height !== bodyHeight) {
    document.body.style.height = bodyHeight;
    document
      .querySelector('input:focus, textarea:focus')
      ?.scrollIntoView({ block: 'nearest' });
  }
  if (isCovered && scale === 1) {
    scrollTo(0, 0);
  }
}

/**
 * Safari before 27.3 ignores `interactive-widget=resizes-content`. It keeps the page's height under
 * the keyboard, and scrolls the top of the page off the screen to show the focused field.
 */
export function fitPageAboveKeyboard(): void {
  const viewport = window.visualViewport;
  viewport?.addEventListener('resize', () => fitPage(viewport));
  viewport?.addEventListener('scroll', () => fitPage(viewport));
}
