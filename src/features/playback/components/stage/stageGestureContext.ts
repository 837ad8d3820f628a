import { createContext } from 'react';
import type { ComposedGesture } from 'react-native-gesture-handler';

/** The stage's pinch and pan, for a control on the picture that must block them. */
export const StageGestureContext = createContext<ComposedGesture | undefined>(
  undefined,
);
