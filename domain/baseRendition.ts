import type { Rendition, RenditionLabel } from './schemas/media';

const BASE_LABELS: RenditionLabel[] = ['360p', 'audio', 'screen'];

/** The smallest encode, which every video, sound and still has. Versions are matched on it. */
export function findBaseRendition({
  renditions,
}: {
  renditions: Rendition[];
}): Rendition | undefined {
  return renditions.find(({ label }) => BASE_LABELS.includes(label));
}
