import type { ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '../../../../shared/theme/metrics';
import { MEDIA_COLORS } from '../../../../shared/theme/palette';

/** The visible part of a button over the picture. */
export const STAGE_PILL_STYLE: ViewStyle = {
  minHeight: 28,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 4,
  paddingHorizontal: SPACE.sm,
  borderRadius: RADIUS.sm,
  backgroundColor: MEDIA_COLORS.overlay,
};
