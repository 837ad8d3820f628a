import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Anchor } from '../../../../../domain/schemas/comments';
import { MIN_TOUCH_SIZE } from '../../../../shared/theme/metrics';
import { MEDIA_COLORS } from '../../../../shared/theme/palette';
import { Icon } from '../../../../shared/ui/Icon';
import { Touchable } from '../../../../shared/ui/Touchable';
import type { PictureGeometry } from '../../../annotations/components/TouchSurface';
import { RegionOutline } from './RegionOutline';

const PIN_SIZE = 26;
const TOUCH_MARGIN = (MIN_TOUCH_SIZE - PIN_SIZE) / 2;
// Half the side of a box that is centred on the anchor and holds the pin in any direction.
const BOX_RADIUS = PIN_SIZE + TOUCH_MARGIN;

interface Props extends PictureGeometry {
  anchor: Anchor;
  /** Null for the draft's pin. */
  number: number | null;
  label: string;
  isSelected: boolean;
  onPress?: () => void;
}

/** A pin whose tip is on the anchor, with the outline of a region. Zoom does not change its size. */
export function AnchorMark({
  width,
  height,
  scale,
  anchor,
  number,
  label,
  isSelected,
  onPress,
}: Props): ReactNode {
  const counterScaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 / scale.get() }],
  }));
  const left = anchor.x * width;
  const top = anchor.y * height;
  // The pin extends up and to the right, unless that would leave the picture.
  const extendsUp = top >= PIN_SIZE;
  const extendsRight = left <= width - PIN_SIZE;
  const tipCorner = `${extendsUp ? 'Bottom' : 'Top'}${extendsRight ? 'Left' : 'Right'}`;
  const touchAreaStyle = [
    styles.touchArea,
    extendsUp ? styles.above : styles.below,
    extendsRight ? styles.right : styles.left,
  ];
  const tipStyle = { [`border${tipCorner}Radius`]: 2 };
  const pin = (
    <View style={[styles.pin, isSelected && styles.selected, tipStyle]}>
      {number === null ? (
        <Icon name="add" size={16} fill={MEDIA_COLORS.onPin} />
      ) : (
        <Text allowFontScaling={false} style={styles.number}>
          {number}
        </Text>
      )}
    </View>
  );

  return (
    <>
      {anchor.w !== undefined && anchor.h !== undefined && (
        <RegionOutline
          scale={scale}
          bounds={{
            left,
            top,
            width: anchor.w * width,
            height: anchor.h * height,
          }}
        />
      )}
      <Animated.View
        style={[
          styles.box,
          { left: left - BOX_RADIUS, top: top - BOX_RADIUS },
          counterScaleStyle,
        ]}
      >
        {onPress ? (
          <Touchable
            aria-label={label}
            onPress={onPress}
            style={touchAreaStyle}
          >
            {pin}
          </Touchable>
        ) : (
          <View accessible role="img" aria-label={label} style={touchAreaStyle}>
            {pin}
          </View>
        )}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    width: BOX_RADIUS * 2,
    height: BOX_RADIUS * 2,
    pointerEvents: 'box-none',
  },
  touchArea: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  above: { top: 0 },
  below: { bottom: 0 },
  left: { left: 0 },
  right: { right: 0 },
  pin: {
    minWidth: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PIN_SIZE / 2,
    backgroundColor: MEDIA_COLORS.pin,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.5)',
  },
  selected: {
    boxShadow: `0 0 0 2px ${MEDIA_COLORS.onOverlay}, 0 1px 5px 2px rgba(0, 0, 0, 0.5)`,
  },
  number: { fontSize: 13, fontWeight: '700', color: MEDIA_COLORS.onPin },
});
