import { Canvas, Group, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { buildStrokePath, getStrokeWidth } from '../../../../domain/strokePath';
import type { StrokesProps } from './SvgStrokes';

/** Import this module only after `device.loadSkia()` has resolved. */
export function SkiaStrokes({
  strokes,
  liveStroke,
  ...size
}: StrokesProps): ReactNode {
  return (
    <Canvas colorSpace="srgb" style={size}>
      <Group
        style="stroke"
        strokeWidth={getStrokeWidth(size)}
        strokeCap="round"
        strokeJoin="round"
      >
        {strokes.map(({ tool, points, color }, index) => (
          <Path
            key={index}
            path={buildStrokePath(tool, points, size)}
            color={color}
          />
        ))}
        {liveStroke && <Path path={liveStroke.path} color={liveStroke.color} />}
      </Group>
    </Canvas>
  );
}
