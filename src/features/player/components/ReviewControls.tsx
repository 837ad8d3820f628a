import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Asset } from '../../../../domain/schemas/assets';
import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import { usePlayer } from '../playerContext';
import { TeamReviewBar } from './TeamReviewBar';
import { VisitorReviewBar } from './VisitorReviewBar';

/** A tap this soon after the version changes was still aimed at the previous one. */
const SETTLE_DELAY_MS = 400;

export function ReviewControls({
  asset,
  ignoresPresses = false,
}: {
  asset: Asset;
  ignoresPresses?: boolean;
}): ReactNode {
  const { isVisitor, version } = usePlayer();
  const versionId = version?.versionId;
  const hasSettled =
    useDebouncedValue(versionId, SETTLE_DELAY_MS) === versionId;
  return (
    <View style={!hasSettled && styles.blocked}>
      {isVisitor ? (
        <VisitorReviewBar ignoresPresses={ignoresPresses} />
      ) : (
        <TeamReviewBar asset={asset} ignoresPresses={ignoresPresses} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ blocked: { pointerEvents: 'box-only' } });
