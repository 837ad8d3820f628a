import type { ReactNode } from 'react';
import { AnnotationToolbar } from '../../../annotations/components/AnnotationToolbar';
import { useCommentSession } from '../../session/sessionContext';

export function DrawingTools(): ReactNode {
  return <AnnotationToolbar editor={useCommentSession().drawingEditor} />;
}
