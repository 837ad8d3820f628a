import { useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useMenuAnchor } from './menuAnchor';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with a button role and the app's pressed and disabled looks. A menu opens beside it. */
export function Touchable({
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactNode {
  const viewRef = useRef<View>(null);
  const menuAnchor = useMenuAnchor();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      ref={viewRef}
      onPress={event => {
        menuAnchor.setView(viewRef.current);
        onPress?.(event);
      }}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
