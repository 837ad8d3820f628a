import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Asset, Version } from '../../../../domain/schemas/assets';
import { findVersion } from '../../../../domain/versions';
import { useViewer } from '../../../shared/api/viewerContext';
import { formatAge, formatAuthorName } from '../../../shared/format';
import { useCurrentMinute } from '../../../shared/hooks/useCurrentMinute';
import { useLimitedList } from '../../../shared/hooks/useLimitedList';
import { SPACE } from '../../../shared/theme/metrics';
import { Avatar } from '../../../shared/ui/Avatar';
import { Icon } from '../../../shared/ui/Icon';
import { Row } from '../../../shared/ui/Row';
import { Sheet } from '../../../shared/ui/Sheet';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import type { DecisionView } from '../../../sync/fieldEdits';
import { useAssetDecisions } from '../../../sync/recordHooks';
import { getStatusAppearance } from '../../fields/statusAppearance';
import { listCurrentDecisions, sortNewestFirst } from '../decisions';

function DecisionIcon({
  status,
  size,
}: Pick<DecisionView, 'status'> & { size: number }): ReactNode {
  const { icon, color } = getStatusAppearance(status);
  return <Icon name={icon} color={color} size={size} />;
}

/** Who decided what on this version, rejections first. A tap lists every decision on the asset. */
export function DecisionSummary({
  asset,
  version,
  style,
}: {
  asset: Asset;
  version: Version;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useTranslation('player');
  const { author } = useViewer();
  const now = useCurrentMinute();
  const decisions = useAssetDecisions(asset.projectId, asset.id);
  const { visibleItems, moreButton } = useLimitedList(
    sortNewestFirst(decisions),
  );
  const [isOpen, setIsOpen] = useState(false);
  const currentDecisions = listCurrentDecisions(decisions, version.versionId);

  const describeDecision = (decision: DecisionView, otherCount = 0): string => {
    const name =
      decision.authorId === author.authorId
        ? t('decisions.you')
        : formatAuthorName(decision);
    return t(`decisions.${decision.status}`, {
      name:
        otherCount > 0
          ? t('decisions.withOthers', { name, count: otherCount })
          : name,
    });
  };

  const describeOccasion = (decision: DecisionView): string => {
    const age = decision.isPending
      ? t('decisions.pending')
      : formatAge(decision.createdAt, 'long', now);
    const decidedVersion = findVersion(asset, decision.versionId);
    return decidedVersion
      ? t('decisions.details', { version: decidedVersion.versionNumber, age })
      : age;
  };

  const groups = (['rejected', 'approved'] as const).flatMap(status => {
    const [latest, ...others] = currentDecisions.filter(
      decision => decision.status === status,
    );
    return latest
      ? [{ status, text: describeDecision(latest, others.length) }]
      : [];
  });
  const pendingText = currentDecisions.some(({ isPending }) => isPending)
    ? t('decisions.pending')
    : null;
  if (groups.length === 0) {
    return null;
  }

  return (
    <>
      <Touchable
        aria-label={t('decisions.label', {
          summary: compact([
            ...groups.map(({ text }) => text),
            pendingText,
          ]).join(', '),
        })}
        hitSlop={{ bottom: SPACE.sm }}
        onPress={() => setIsOpen(true)}
        style={[styles.summary, style]}
      >
        {groups.map(({ status, text }) => (
          <View key={status} style={styles.group}>
            <DecisionIcon status={status} size={14} />
            <Text
              size={12}
              color="inkSoft"
              numberOfLines={1}
              style={styles.text}
            >
              {text}
            </Text>
          </View>
        ))}
        {pendingText !== null && (
          <Text size={12} color="needsReview">
            {pendingText}
          </Text>
        )}
      </Touchable>
      <Sheet
        visible={isOpen}
        title={t('decisions.title')}
        onClose={() => setIsOpen(false)}
      >
        {visibleItems.map(decision => (
          <Row
            key={decision.id}
            leading={<Avatar name={decision.authorName} />}
            label={describeDecision(decision)}
            description={describeOccasion(decision)}
            trailing={<DecisionIcon status={decision.status} size={20} />}
          />
        ))}
        {moreButton}
      </Sheet>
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
