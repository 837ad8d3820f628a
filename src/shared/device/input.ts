import type { ComponentType, Ref } from 'react';
import type {
  TextInput,
  TextInputKeyPressEvent,
  TextInputProps,
  ViewProps,
} from 'react-native';
import type { Point } from '../geometry';

export type SecondaryClickProps = Pick<ViewProps, 'onPointerDown'>;

export type MultilineInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A mouse or trackpad, and a hardware keyboard. */
export interface InputServices {
  /** The props that make a view report right clicks, in window coordinates. */
  buildSecondaryClickProps(
    listener: (position: Point) => void,
  ): SecondaryClickProps;
  /** What a key means in a multiline input. Absent where key events carry no modifiers. */
  readEditorKey?(event: TextInputKeyPressEvent): 'submit' | 'dismiss' | null;
  /** Replaces a multiline `TextInput`, so that a hardware keyboard's Enter calls `onSubmitEditing`. */
  MultilineInput?: ComponentType<MultilineInputProps>;
}
