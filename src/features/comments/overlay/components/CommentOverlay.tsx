import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnnotationCanvas } from '../../../annotations/components/AnnotationCanvas';
import type { PictureGeometry } from '../../../annotations/components/TouchSurface';
import { useStageMode } from '../../session/useStageMode';
import { useCommentSession } from '../../session/sessionContext';
import { AnchorPicker } from './AnchorPicker';
import { DraftMarks } from './DraftMarks';
import { PostedMarks } from './PostedMarks';

/** Lies exactly over the picture, inside its zoom transform. */
export function CommentOverlay(geometry: PictureGeometry): ReactNode {
  const { drawingEditor } = useCommentSession();
  const stageMode = useStageMode();
  const { width, height } = geometry;
  return (
    <View testID="comment-overlay" style={[styles.overlay, { width, height }]}>
      {stageMode === 'draw' ? (
        <AnnotationCanvas {...geometry} editor={drawingEditor} />
      ) : (
        <>
          <PostedMarks {...geometry} />
          <DraftMarks {...geometry} />
        </>
      )}
      {stageMode === 'anchor' && <AnchorPicker {...geometry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, pointerEvents: 'box-none' },
});
