import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Reaction } from '../../../../domain/schemas/comments';
import { formatAuthorName } from '../../../shared/format';
import { SPACE } from '../../../shared/theme/metrics';
import { Sheet } from '../../../shared/ui/Sheet';
import { Text } from '../../../shared/ui/Text';
import { groupReactions } from './reactionGroups';

interface Props {
  /** Null while the sheet is closed. */
  reactions: Reaction[] | null;
  onClose: () => void;
}

/** Names the people behind each emoji. */
export function ReactionsSheet({ reactions, onClose }: Props): ReactNode {
  const { t } = useTranslation('comments');
  return (
    <Sheet
      isMenu
      visible={reactions !== null}
      title={t('reactions.title')}
      onClose={onClose}
    >
      {groupReactions(reactions ?? []).map(group => (
        <View key={group.emoji} style={styles.row}>
          <Text size={24} allowFontScaling={false}>
            {group.emoji}
          </Text>
          <Text style={styles.names}>
            {group.reactions.map(formatAuthorName).join(', ')}
          </Text>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: SPACE.xs,
  },
  names: { flex: 1 },
});
