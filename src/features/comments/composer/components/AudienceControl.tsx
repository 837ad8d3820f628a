import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../../shared/theme/metrics';
import { Icon } from '../../../../shared/ui/Icon';
import { MenuSheet, type MenuItem } from '../../../../shared/ui/MenuSheet';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import {
  describeShareOrigin,
  getAudienceAppearance,
} from '../../audience/audienceAppearance';
import {
  useDraftAudience,
  useDraftVersion,
  useIsTeam,
  useIsVisitor,
  useShareAudiences,
} from '../../audience/useAudience';
import {
  isSameAudience,
  startsThread,
  type ThreadAudience,
} from '../../drafts/drafts';
import { useDraftAccess, useDraftState } from '../../drafts/useDraft';

const CAPTION_HEIGHT = 26;
// A narrower control has room for the label but not for the arrow.
const MIN_WIDTH_WITH_ARROW = 110;
// A share can be revoked, or expire, without an event that reaches this viewer.
const COMPOSER_FRESHNESS = { staleTime: 0, refetchInterval: 15_000 };

/** Says who will read the draft. The team can change that for a new thread. */
export function AudienceControl({
  isExpanded,
}: {
  isExpanded: boolean;
}): ReactNode {
  const { t } = useTranslation('comments');
  const { versionId } = useDraftVersion();
  const { dispatchDraft } = useDraftAccess();
  const isTeam = useIsTeam();
  const isVisitor = useIsVisitor();
  const isNewThread = useDraftState(startsThread);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [width, setWidth] = useState(MIN_WIDTH_WITH_ARROW);
  const current = useDraftAudience();
  const shares = useShareAudiences(
    isExpanded || isMenuOpen || current.audience === 'share',
    COMPOSER_FRESHNESS,
  );
  const { icon, label, description } = getAudienceAppearance(
    current,
    versionId,
    shares,
  );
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

  const createOption = (choice: ThreadAudience, origin?: string): MenuItem => {
    const appearance = getAudienceAppearance(choice, versionId, shares);
    return {
      ...appearance,
      description: origin ?? appearance.description,
      selected: isSameAudience(choice, current),
      disabled: !isTeam && choice.audience !== 'project',
      onSelect: () => dispatchDraft({ type: 'chooseAudience', choice }),
    };
  };
  const options = [
    createOption({ audience: 'project', shareId: null }),
    createOption({ audience: 'team', shareId: null }),
    ...(shares ?? [])
      .filter(share => share.isLive && share.versionId === versionId)
      .map(share =>
        createOption(
          { audience: 'share', shareId: share.shareId },
          describeShareOrigin(share, shares ?? []),
        ),
      ),
  ];
  return (
    <>
      <Touchable
        aria-label={t('audience.change', { audience: text })}
        onPress={() => setIsMenuOpen(true)}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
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
        items={options}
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
