import { useDevice } from '../device/device';
import type { SecondaryClickProps } from '../device/input';
import type { Point } from '../geometry';
import { useMenuAnchor } from './menuAnchor';

/** The props of a view that handles right clicks. A menu that `onClick` opens appears at the pointer. */
export function useSecondaryClick(
  onClick: (position: Point) => void,
): SecondaryClickProps {
  const { buildSecondaryClickProps } = useDevice();
  const menuAnchor = useMenuAnchor();
  return buildSecondaryClickProps(position => {
    menuAnchor.setPoint(position);
    onClick(position);
  });
}
