import type { ReactNode } from 'react';
import type { Asset } from '../../../../domain/schemas/assets';
import { usePlayer } from '../playerContext';
import { TeamReviewBar } from './TeamReviewBar';
import { VisitorReviewBar } from './VisitorReviewBar';

export function ReviewControls({
  asset,
  ignoresPresses = false,
}: {
  asset: Asset;
  ignoresPresses?: boolean;
}): ReactNode {
  const { hasFields } = usePlayer();
  return hasFields ? (
    <TeamReviewBar asset={asset} ignoresPresses={ignoresPresses} />
  ) : (
    <VisitorReviewBar ignoresPresses={ignoresPresses} />
  );
}
