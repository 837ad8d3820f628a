import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Asset } from '../../../../domain/schemas/assets';
import { usePlayer } from '../playerContext';
import { TeamReviewBar } from './TeamReviewBar';
import { VisitorReviewBar } from './VisitorReviewBar';

const SETTLE_DELAY_MS = 400;

/** False for a moment after `versionId` changes, when a tap was still aimed at the previous version. */
function useHasSettled(versionId: string | undefined): boolean {
  const [settledId, setSettledId] = useState(versionId);
  useEffect(() => {
    const timer = setTimeout(() => setSettledId(versionId), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [versionId]);
  return settledId === versionId;
}

export function ReviewControls({
  asset,
  ignoresPresses = false,
}: {
  asset: Asset;
  ignoresPresses?: boolean;
}): ReactNode {
  const { hasFields, version } = usePlayer();
  const hasSettled = useHasSettled(version?.versionId);
  return (
    <View style={!hasSettled && styles.blocked}>
      {hasFields ? (
        <TeamReviewBar asset={asset} ignoresPresses={ignoresPresses} />
      ) : (
        <VisitorReviewBar ignoresPresses={ignoresPresses} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ blocked: { pointerEvents: 'box-only' } });
