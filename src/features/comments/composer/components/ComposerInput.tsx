import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  TextInput,
  View,
  type TextInputKeyPressEvent,
} from 'react-native';
import { useDevice } from '../../../../shared/device/device';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../../shared/theme/metrics';
import { defineStyles, useTheme } from '../../../../shared/theme/theme';
import { MAX_FONT_SCALE } from '../../../../shared/ui/Text';
import type { TextSelection } from '../hooks/useComposerText';
import { useDraftState } from '../../drafts/useDraft';
import {
  useCommentSession,
  useSessionState,
} from '../../session/sessionContext';
import { AnchorToggle } from './AnchorToggle';

// A multiline input grows by itself on a phone; a browser's textarea needs this CSS property.
const AUTO_GROW_STYLE = Platform.select<object>({
  web: { fieldSizing: 'content' },
});

/** In a narrower input the full placeholder wraps, which makes the composer a line taller. */
const MIN_FULL_PLACEHOLDER_WIDTH = 136;

interface Props {
  text: string;
  /** Undefined leaves the caret to the input. */
  selection: TextSelection | undefined;
  isInvalid: boolean;
  isCompact: boolean;
  versionNumber: number | undefined;
  onChangeText: (text: string) => void;
  onChangeSelection: (selection: TextSelection) => void;
  onSubmit: () => void;
}

export function ComposerInput({
  text,
  selection,
  isInvalid,
  isCompact,
  versionNumber,
  onChangeText,
  onChangeSelection,
  onSubmit,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('comments');
  const { colors, scheme } = useTheme();
  const { playhead, store } = useCommentSession();
  const { readEditorKey, MultilineInput = TextInput } = useDevice();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isNarrow, setIsNarrow] = useState(false);
  const placeholderKey = isNarrow ? 'shortPlaceholder' : 'placeholder';
  const placeholder =
    versionNumber === undefined
      ? t(`composer.${placeholderKey}`)
      : t(`composer.onVersion.${placeholderKey}`, { number: versionNumber });
  const isReply = useDraftState(draft => draft.replyTo !== null);
  const isFocusRequested = useSessionState(state => state.isFocusRequested);

  useEffect(() => {
    if (isFocusRequested) {
      inputRef.current?.focus();
      store.setState({ isFocusRequested: false });
    }
  }, [isFocusRequested, store]);

  const handleFocus = (): void => {
    setIsFocused(true);
    store.setState({ isComposing: true });
    if (playhead?.store.getState().isPlaying) {
      playhead.pauseAtFrame();
    }
  };

  const handleKeyPress = (event: TextInputKeyPressEvent): void => {
    const command = readEditorKey?.(event);
    if (command === 'submit') {
      event.preventDefault();
      onSubmit();
    } else if (command === 'dismiss') {
      inputRef.current?.blur();
    }
  };

  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      <AnchorToggle />
      <MultilineInput
        ref={inputRef}
        multiline
        aria-label={t('composer.label')}
        placeholder={isReply ? t('composer.replyPlaceholder') : placeholder}
        placeholderTextColor={colors.inkSoft}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={text}
        selection={selection}
        onChangeText={onChangeText}
        onSelectionChange={event =>
          onChangeSelection(event.nativeEvent.selection)
        }
        onKeyPress={handleKeyPress}
        onSubmitEditing={onSubmit}
        onLayout={event =>
          setIsNarrow(
            event.nativeEvent.layout.width < MIN_FULL_PLACEHOLDER_WIDTH,
          )
        }
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          isCompact && styles.compactInput,
          AUTO_GROW_STYLE,
        ]}
      />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: 4,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.md,
    backgroundColor: colors.well,
  },
  focused: { borderColor: colors.tint },
  invalid: { borderColor: colors.rejected },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE - 2,
    maxHeight: 102,
    paddingHorizontal: 8,
    paddingTop: 11,
    paddingBottom: 11,
    // Below 16, Safari on iOS zooms the page on focus.
    fontSize: 16,
    lineHeight: 20,
    color: colors.ink,
  },
  compactInput: { maxHeight: 62 },
}));
