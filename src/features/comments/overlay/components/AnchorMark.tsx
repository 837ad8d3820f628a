import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Anchor, Audience } from '../../../../../domain/schemas/comments';
import { MIN_TOUCH_SIZE } from '../../../../shared/theme/metrics';
import { MEDIA_COLORS } from '../../../../shared/theme/palette';
import { Icon, type IconName } from '../../../../shared/ui/Icon';
import { Touchable } from '../../../../shared/ui/Touchable';
import type { PictureGeometry } from '../../../annotations/components/TouchSurface';
import { PIN_COLORS } from '../../audience/pinAppearance';
import { RegionOutline } from '../../../annotations/components/RegionOutline';

const PIN_SIZE = 26;
const TOUCH_MARGIN = (MIN_TOUCH_SIZE - PIN_SIZE) / 2;
const NUMBERED_ICON_WIDTH = 48;
const MAX_PIN_WIDTH = 168;
// Half the size of a box that is centred on the anchor and holds the pin in any direction.
const BOX_RADIUS_X = MAX_PIN_WIDTH + TOUCH_MARGIN;
const BOX_RADIUS_Y = PIN_SIZE + TOUCH_MARGIN;

interface Props extends PictureGeometry {
  anchor: Anchor;
  series: Audience;
  /** Null until the server has numbered the pin. */
  number: number | null;
  icon?: IconName;
  caption?: string;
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
  series,
  number,
  icon,
  caption,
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
  const bareWidth = icon && number !== null ? NUMBERED_ICON_WIDTH : PIN_SIZE;
  const pinWidth = caption === undefined ? bareWidth : MAX_PIN_WIDTH;
  const extendsRight = left <= Math.max(width - pinWidth, width / 2);
  const tipCorner = `${extendsUp ? 'Bottom' : 'Top'}${extendsRight ? 'Left' : 'Right'}`;
  const touchAreaStyle = [
    styles.touchArea,
    extendsUp ? styles.above : styles.below,
    extendsRight ? styles.right : styles.left,
  ];
  const tipStyle = { [`border${tipCorner}Radius`]: 2 };
  const color = PIN_COLORS[series];
  const pin = (
    <View
      style={[
        styles.pin,
        icon && number !== null && styles.widePin,
        isSelected && styles.selected,
        { backgroundColor: color },
        tipStyle,
      ]}
    >
      {icon && <Icon name={icon} size={14} fill={MEDIA_COLORS.onPin} />}
      {number !== null && (
        <Text allowFontScaling={false} style={styles.number}>
          {number}
        </Text>
      )}
      {caption !== undefined && (
        <Text allowFontScaling={false} numberOfLines={1} style={styles.caption}>
          {caption}
        </Text>
      )}
    </View>
  );

  return (
    <>
      {anchor.w !== undefined && anchor.h !== undefined && (
        <RegionOutline
          scale={scale}
          color={color}
          bounds={{
            left,
            top,
            width: anchor.w * width,
            height: anchor.h * height,
          }}
        />
      )}
      <Animated.View
        // Reanimated makes styles inline, where a browser ignores `box-none`.
        pointerEvents="box-none"
        style={[
          styles.box,
          { left: left - BOX_RADIUS_X, top: top - BOX_RADIUS_Y },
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
    width: BOX_RADIUS_X * 2,
    height: BOX_RADIUS_Y * 2,
  },
  touchArea: {
    position: 'absolute',
    padding: TOUCH_MARGIN,
  },
  above: { top: 0 },
  below: { bottom: 0 },
  left: { right: BOX_RADIUS_X - TOUCH_MARGIN },
  right: { left: BOX_RADIUS_X - TOUCH_MARGIN },
  pin: {
    minWidth: PIN_SIZE,
    maxWidth: MAX_PIN_WIDTH,
    height: PIN_SIZE,
    flexDirection: 'row',
    gap: 3,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PIN_SIZE / 2,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.5)',
  },
  widePin: { paddingHorizontal: 7 },
  selected: {
    boxShadow: `0 0 0 2px ${MEDIA_COLORS.onOverlay}, 0 1px 5px 2px rgba(0, 0, 0, 0.5)`,
  },
  number: { fontSize: 13, fontWeight: '700', color: MEDIA_COLORS.onPin },
  caption: {
    flexShrink: 1,
    marginLeft: 2,
    fontSize: 11,
    color: MEDIA_COLORS.onPin,
  },
});
