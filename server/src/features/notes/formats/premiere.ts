import { writePremiereDocument } from '../../exports/formats/premiereDocument';
import type { MarkerSequence } from '../markers';

const POINT_MARKER_OUT = -1;

/** An empty sequence that carries the markers. */
export function writePremiereXml(sequence: MarkerSequence): string {
  return writePremiereDocument(sequence, {
    markers: sequence.markers.map(({ name, text, frame, frameCount }) => ({
      name,
      comment: text,
      in: frame,
      out: frameCount > 1 ? frame + frameCount : POINT_MARKER_OUT,
    })),
  });
}
