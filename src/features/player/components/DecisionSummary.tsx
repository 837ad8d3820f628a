import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Asset, Version } from '../../../../domain/schemas/assets';
import { useViewer } from '../../../shared/api/viewerContext';
import { useCurrentMinute } from '../../../shared/hooks/useCurrentMinute';
import { SPACE } from '../../../shared/theme/metrics';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import { useAssetDecisions } from '../../../sync/recordHooks';
import { listSummaryEntries } from '../decisionSummary';
import { usePlayer } from '../playerContext';
import { DecisionSheet } from './DecisionSheet';

/** The version's verdict and who decided what. A tap lists every decision on the asset. */
export function DecisionSummary({
  asset,
  version,
  isCompact,
  style,
}: {
  asset: Asset;
  version: Version;
  /** Shows only the first entry, which is the most important. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useTranslation('player', { keyPrefix: 'decisions' });
  const { author } = useViewer();
  const { hasFields, teamNavigation } = usePlayer();
  const now = useCurrentMinute();
  const decisions = useAssetDecisions(asset.projectId, asset.id);
  const [isOpen, setIsOpen] = useState(false);
  const versionDecisions = decisions.filter(
    ({ versionId }) => versionId === version.versionId,
  );
  const entries = listSummaryEntries({
    asset,
    version,
    decisions: versionDecisions,
    viewerId: author.authorId,
    showsStatus: hasFields,
    now,
  });
  if (entries.length === 0) {
    return null;
  }

  const pendingText =
    versionDecisions.some(({ isPending }) => isPending) && t('pending');
  const shownEntries = isCompact ? entries.slice(0, 1) : entries;
  const content = (
    <>
      {shownEntries.map(({ icon, color, text, isVerdict }) => (
        <View key={text} style={styles.group}>
          <Icon name={icon} color={color} size={14} />
          <Text
            size={12}
            weight={isVerdict ? 'semibold' : undefined}
            color={isVerdict ? color : 'inkSoft'}
            numberOfLines={isVerdict ? undefined : 1}
            style={styles.text}
          >
            {text}
          </Text>
        </View>
      ))}
      {pendingText !== false && (
        <Text size={12} color="needsReview">
          {pendingText}
        </Text>
      )}
    </>
  );
  if (decisions.length === 0 && !(teamNavigation && version.approval)) {
    return <View style={[styles.summary, style]}>{content}</View>;
  }

  const summary = compact([...entries.map(({ text }) => text), pendingText]);
  return (
    <>
      <Touchable
        aria-label={t('label', { summary: summary.join(', ') })}
        hitSlop={{ bottom: SPACE.sm }}
        onPress={() => setIsOpen(true)}
        style={[styles.summary, style]}
      >
        {content}
      </Touchable>
      <DecisionSheet
        visible={isOpen}
        asset={asset}
        decisions={decisions}
        onOpenRequest={teamNavigation?.openApprovalRequest}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 12,
    rowGap: 2,
    paddingBottom: 8,
  },
  group: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  text: { flexShrink: 1 },
});
