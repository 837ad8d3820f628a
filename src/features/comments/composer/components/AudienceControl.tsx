import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../../shared/theme/metrics';
import { Icon } from '../../../../shared/ui/Icon';
import { MenuSheet } from '../../../../shared/ui/MenuSheet';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import { getAudienceAppearance } from '../../audience/audienceAppearance';
import { startsThread, type ThreadAudience } from '../../drafts/drafts';
import {
  useDraftAudience,
  useIsTeam,
  useIsVisitor,
  useShareAudiences,
} from '../../audience/useAudience';
import { useDraftAccess, useDraftState } from '../../drafts/useDraft';
import { useCommentTarget } from '../../session/sessionContext';

const CAPTION_HEIGHT = 26;
// In a narrower window, the toolbar leaves room for the label but not for the arrow.
const MIN_WIDTH_WITH_ARROW = 350;

/** Says who will read the draft. The team can change that for a new thread. */
export function AudienceControl({
  isExpanded,
}: {
  isExpanded: boolean;
}): ReactNode {
  const { t } = useTranslation('comments');
  const { versionId } = useCommentTarget().version;
  const { updateDraft } = useDraftAccess();
  const isTeam = useIsTeam();
  const isVisitor = useIsVisitor();
  const isNewThread = useDraftState(startsThread);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { width } = useWindowDimensions();
  const current = useDraftAudience();
  const shares = useShareAudiences(
    isExpanded || isMenuOpen || current.audience === 'share',
  );
  const { icon, label, description } = getAudienceAppearance(current, shares);
  // A former member's stored draft can name an audience that they may no longer use.
  const canChoose =
    isNewThread && !isVisitor && (isTeam || current.audience !== 'project');
  const color =
    isTeam && current.audience !== 'project' ? 'needsReview' : 'inkSoft';
  const style = [styles.control, isExpanded && styles.expanded];
  const text = isExpanded && isNewThread ? label : description;
  const content = (
    <>
      <Icon name={icon} size={isExpanded ? 16 : 13} color={color} />
      <Text
        size={isExpanded ? 12 : 11}
        weight={isExpanded ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={isNewThread ? 1 : 2}
        style={styles.label}
      >
        {text}
      </Text>
    </>
  );
  if (!canChoose) {
    return <View style={style}>{content}</View>;
  }

  const options: ThreadAudience[] = [
    { audience: 'project', shareId: null },
    { audience: 'team', shareId: null },
    ...shares
      .filter(share => share.isLive && share.versionId === versionId)
      .map(({ shareId }) => ({ audience: 'share' as const, shareId })),
  ];
  return (
    <>
      <Touchable
        aria-label={t('audience.change', { audience: text })}
        onPress={() => setIsMenuOpen(true)}
        style={style}
      >
        {content}
        {(!isExpanded || width >= MIN_WIDTH_WITH_ARROW) && (
          <Icon name="keyboard-arrow-down" size={16} color={color} />
        )}
      </Touchable>
      <MenuSheet
        visible={isMenuOpen}
        title={t('audience.title')}
        items={options.map(option => ({
          ...getAudienceAppearance(option, shares),
          selected:
            option.audience === current.audience &&
            option.shareId === current.shareId,
          disabled: !isTeam && option.audience !== 'project',
          onSelect: () => updateDraft(option),
        }))}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    minHeight: CAPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  expanded: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1, minWidth: 0 },
});
