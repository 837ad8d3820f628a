import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { measureView, type Point } from '../../../../shared/geometry';
import { RADIUS, SPACE } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { Icon } from '../../../../shared/ui/Icon';
import { Text } from '../../../../shared/ui/Text';
import { usePointerState } from '../../pointerStore';

/** Keeps the label clear of the cursor. */
const POINTER_OFFSET = 14;

function PositionedLabel({
  label,
  position,
}: {
  label: string;
  position: Point;
}): ReactNode {
  const styles = useStyles();
  const layerRef = useRef<View>(null);
  const [origin, setOrigin] = useState<Point>({ x: 0, y: 0 });
  useLayoutEffect(() => {
    if (layerRef.current) {
      setOrigin(measureView(layerRef.current));
    }
  }, []);
  const transform = [
    { translateX: position.x - origin.x + POINTER_OFFSET },
    { translateY: position.y - origin.y + POINTER_OFFSET },
  ];
  return (
    <View ref={layerRef} style={styles.layer}>
      <View style={[styles.label, { transform }]}>
        <Icon name="drive-file-move-outline" size={18} color="onTint" />
        <Text
          size={13}
          weight="semibold"
          color="onTint"
          numberOfLines={1}
          style={styles.text}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

/** Names the dragged items, beside the pointer. */
export function DragLabel(): ReactNode {
  const drag = usePointerState(state => state.drag);
  return drag && <PositionedLabel {...drag} />;
}

const useStyles = defineStyles(colors => ({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-start',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  label: {
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.tint,
    boxShadow: '0 3px 10px rgba(0, 0, 0, 0.3)',
  },
  text: { flexShrink: 1 },
}));
