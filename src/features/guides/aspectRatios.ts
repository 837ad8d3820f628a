import type { Crop } from '../../../domain/schemas/crops';
import { i18n } from '../../i18n';

export const ASPECT_RATIOS = [
  { label: '9:16', value: 9 / 16 },
  { label: '4:5', value: 4 / 5 },
  { label: '1:1', value: 1 },
  { label: '16:9', value: 16 / 9 },
  { label: '1.85', value: 1.85 },
  { label: '2.39', value: 2.39 },
];

/** The API accepts any ratio, so a comment may have one that the app does not offer. */
export function formatCropName({ aspectRatio }: Crop): string {
  const preset = ASPECT_RATIOS.find(({ value }) => value === aspectRatio);
  return i18n.t('guides:cropName', {
    ratio: preset?.label ?? aspectRatio.toFixed(2),
  });
}
