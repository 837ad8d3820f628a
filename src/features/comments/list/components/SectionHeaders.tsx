import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { Icon } from '../../../../shared/ui/Icon';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import {
  useCommentTarget,
  useThreads,
  type NoteSection,
} from '../../session/sessionContext';
import { useCommentSelection } from '../../session/useCommentSelection';

export function CurrentSectionHeader({
  trailing,
}: {
  trailing: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('comments');
  const { versionNumber } = useCommentTarget().version;
  return (
    <View style={styles.header}>
      <View style={styles.content}>
        <Text size={13} weight="semibold">
          {t('earlier.currentTitle', { number: versionNumber })}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

/** Heads the notes of an earlier version, and shows or hides them. */
export function NoteSectionHeader({
  section: { version, isExpanded },
  trailing,
}: {
  section: NoteSection;
  trailing: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('comments');
  const { setSectionExpanded } = useCommentSelection();
  const threads = useThreads().filter(
    ({ root }) => root.versionId === version.versionId,
  );
  const resolvedCount = threads.filter(({ root }) => root.resolved).length;
  return (
    <View style={styles.header}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setSectionExpanded(version.versionId, !isExpanded)}
        style={styles.content}
      >
        <Text size={13} weight="semibold" style={styles.title}>
          {t('earlier.title', { number: version.versionNumber })}
        </Text>
        <Text size={12} color="inkSoft">
          {t('earlier.progress', { resolvedCount, total: threads.length })}
        </Text>
        <Icon
          name={isExpanded ? 'keyboard-arrow-up' : 'keyboard-arrow-down'}
          size={20}
          color="inkSoft"
        />
      </Touchable>
      {trailing}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  content: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: 12,
  },
  title: { flex: 1 },
}));
