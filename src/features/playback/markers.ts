import { sortBy } from 'es-toolkit';
import type { ColorName } from '../../shared/theme/palette';
import type { TimeRange } from './engine/clip';

interface Marker {
  id: string;
  startMs: number;
  endMs: number | null;
  authorName: string | null;
}

export interface Span extends TimeRange {
  color: ColorName;
}

/** What the scrub bar shows besides the playhead. */
export interface MarkerTrack {
  markers: Marker[];
  spans?: Span[];
  onSelect: (markerId: string) => void;
  /** A range being edited, shown with two handles. */
  draftRange: (TimeRange & { onChange: (range: TimeRange) => void }) | null;
}

export type MarkerCluster = [Marker, ...Marker[]];

/** Groups markers in time order so that the first markers of two clusters are `minGapMs` apart. */
export function clusterMarkers(
  markers: Marker[],
  minGapMs: number,
): MarkerCluster[] {
  const clusters: MarkerCluster[] = [];
  for (const marker of sortBy(markers, ['startMs'])) {
    const cluster = clusters.at(-1);
    if (cluster && marker.startMs - cluster[0].startMs < minGapMs) {
      cluster.push(marker);
    } else {
      clusters.push([marker]);
    }
  }
  return clusters;
}

/** Repeated taps on a cluster go through its markers in turn. */
export function getNextMarker(
  cluster: MarkerCluster,
  previousMarkerId: string | null,
): Marker {
  const previousIndex = cluster.findIndex(({ id }) => id === previousMarkerId);
  return cluster[previousIndex + 1] ?? cluster[0];
}
