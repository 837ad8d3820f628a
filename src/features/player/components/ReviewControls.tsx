import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Asset } from '../../../../domain/schemas/assets';
import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import { usePermissions } from '../../../sync/overviewHooks';
import { RecentTagBar } from '../../fields/components/RecentTagBar';
import { StatusLabel } from '../../fields/components/StatusLabel';
import { usePlayer } from '../playerContext';
import { DecisionBar } from './DecisionBar';
import { TeamReviewBar } from './TeamReviewBar';

/** A tap this soon after the version changes was still aimed at the previous one. */
const SETTLE_DELAY_MS = 400;

export function ReviewControls({
  asset,
  showsRecentTags,
  ignoresPresses = false,
}: {
  asset: Asset;
  showsRecentTags?: boolean;
  ignoresPresses?: boolean;
}): ReactNode {
  const { hasFields, version, isSubstituteVersion } = usePlayer();
  const permissions = usePermissions(asset.projectId);
  const versionId = version?.versionId;
  const hasSettled =
    useDebouncedValue(versionId, SETTLE_DELAY_MS) === versionId;
  const hasStatus = hasFields && versionId === asset.versionId;
  const canEditFields = permissions.includes('editFields');
  const canOnlyDecide = permissions.includes('decide') && !canEditFields;
  return (
    <View
      // Closes a sheet that was opened to decide on the removed version.
      key={isSubstituteVersion ? versionId : undefined}
      style={!hasSettled && styles.blocked}
    >
      {hasStatus && !canOnlyDecide ? (
        <TeamReviewBar asset={asset} ignoresPresses={ignoresPresses} />
      ) : (
        <DecisionBar
          leading={
            hasStatus && <StatusLabel asset={asset} size={16} iconOnly />
          }
          ignoresPresses={ignoresPresses}
        />
      )}
      {showsRecentTags && canEditFields && (
        <RecentTagBar asset={asset} ignoresPresses={ignoresPresses} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ blocked: { pointerEvents: 'box-only' } });
