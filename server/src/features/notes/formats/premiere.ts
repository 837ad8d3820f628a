import { writePremiereDocument } from '../../exports/formats/premiereDocument';
import { escapeXmlText } from '../../exports/formats/xmlDocument';
import type { MarkerFormat, MarkerSequence } from '../markers';

const POINT_MARKER_OUT = -1;

/** An empty sequence that carries the markers. */
function writeTemplate(
  sequence: MarkerSequence,
  textPlaceholder: string,
): string {
  return writePremiereDocument(sequence, {
    markers: sequence.markers.map(({ name, frame, frameCount }) => ({
      name,
      comment: textPlaceholder,
      in: frame,
      out: frameCount > 1 ? frame + frameCount : POINT_MARKER_OUT,
    })),
  });
}

export const PREMIERE_FORMAT: MarkerFormat = {
  writeTemplate,
  encodeText: escapeXmlText,
};
