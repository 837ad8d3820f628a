import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { Point } from '../../../../domain/schemas/annotations';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { useDevice } from '../../../shared/device/device';
import { useShowToast } from '../../../shared/ui/Toast';
import type { DrawingEditor } from '../drawingEditor';
import { buildStrokePath } from '../../../../domain/strokePath';
import { SvgStrokes, type StrokesProps } from './SvgStrokes';
import { TouchSurface, type PictureGeometry } from './TouchSurface';

/** Uses SVG while Skia downloads, and in a browser that is offline or has no WebGL. */
function EditableStrokes(props: StrokesProps): ReactNode {
  const { loadSkia } = useDevice();
  const { data: skiaModule } = useQuery({
    queryKey: [...cacheKeys.annotations, 'skia'],
    queryFn: () => loadSkia().then(importSkiaStrokes),
    staleTime: Infinity,
    structuralSharing: false,
  });
  const svgStrokes = <SvgStrokes {...props} />;
  return skiaModule ? (
    <ErrorBoundary fallback={svgStrokes}>
      <skiaModule.SkiaStrokes {...props} />
    </ErrorBoundary>
  ) : (
    svgStrokes
  );
}

function importSkiaStrokes(): Promise<typeof import('./SkiaStrokes')> {
  return import('./SkiaStrokes');
}

export function AnnotationCanvas({
  editor,
  width,
  height,
  scale,
}: PictureGeometry & { editor: DrawingEditor }): ReactNode {
  const { t } = useTranslation('annotations');
  const showToast = useShowToast();
  const { tool, color, strokes } = useStore(editor.store);
  const livePoints = useSharedValue<Point[]>([]);
  const livePath = useDerivedValue(() =>
    buildStrokePath(tool, livePoints.get(), { width, height }),
  );

  const addStroke = (points: Point[]): void => {
    const isTapWithShapeTool = tool !== 'pen' && points.length < 2;
    if (!isTapWithShapeTool && !editor.addStroke({ tool, color, points })) {
      showToast({ message: t('tooManyPoints') });
    }
  };

  return (
    <View style={StyleSheet.absoluteFill}>
      <EditableStrokes
        width={width}
        height={height}
        strokes={strokes}
        liveStroke={{ path: livePath, color }}
      />
      <TouchSurface
        width={width}
        height={height}
        scale={scale}
        label={t('canvas')}
        mode={tool === 'pen' ? 'path' : 'endpoints'}
        livePoints={livePoints}
        onComplete={addStroke}
      />
    </View>
  );
}
