import { useState } from 'react';
import type { Size } from '../../playback/zoomGeometry';
import { useUncoveredHeight } from './useUncoveredHeight';

const MIN_KEYBOARD_HEIGHT = 120;
/** With this much left above the keyboard, everything still fits. */
const FULL_LAYOUT_MIN_HEIGHT = 640;

/** The comment composer, or the content of the open tab. */
export type PanelArea = 'composer' | 'content';

/**
 * The area being typed in while a keyboard leaves little room. The keyboard is inferred from the
 * room that it takes, which works for phones and browsers alike.
 */
export function useTypingArea({ width, height }: Size): {
  typingArea: PanelArea | null;
  setFocusedArea: (area: PanelArea | null) => void;
} {
  const [focusedArea, setFocusedArea] = useState<PanelArea | null>(null);
  const coveredHeight = useUncoveredHeight(width, height) - height;
  const isShort =
    coveredHeight > MIN_KEYBOARD_HEIGHT && height < FULL_LAYOUT_MIN_HEIGHT;
  return { typingArea: isShort ? focusedArea : null, setFocusedArea };
}
