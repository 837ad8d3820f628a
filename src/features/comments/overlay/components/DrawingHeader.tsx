import type { ReactNode } from 'react';
import { AnnotationHeader } from '../../../annotations/components/AnnotationHeader';
import { useFormatTime } from '../../session/useFormatTime';
import { usePictureMarking } from '../hooks/usePictureMarking';
import {
  useCommentSession,
  useSessionState,
} from '../../session/sessionContext';

export function DrawingHeader(): ReactNode {
  const { drawingEditor } = useCommentSession();
  const drawingTime = useSessionState(state => state.drawingTime);
  const formatTime = useFormatTime();
  const { saveDrawing, discardDrawing } = usePictureMarking();
  return (
    <AnnotationHeader
      editor={drawingEditor}
      subtitle={drawingTime ? formatTime(drawingTime) : undefined}
      onSave={saveDrawing}
      onCancel={discardDrawing}
    />
  );
}
