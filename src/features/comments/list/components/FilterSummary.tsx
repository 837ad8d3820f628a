import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACE } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { Button } from '../../../../shared/ui/Button';
import { Text } from '../../../../shared/ui/Text';
import {
  useCommentSession,
  useSessionState,
  useThreads,
} from '../../session/sessionContext';

export function FilterSummary({
  shownCount,
}: {
  shownCount: number;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('comments');
  const { store } = useCommentSession();
  const filter = useSessionState(state => state.filter);
  const totalCount = useThreads().length;
  if (filter === 'all') {
    return null;
  }
  return (
    <View style={styles.bar}>
      <Text size={12} weight="semibold" color="inkSoft" style={styles.summary}>
        {t('view.summary', {
          filter: t(`view.filters.${filter}`),
          count: shownCount,
          total: totalCount,
        })}
      </Text>
      <Button
        compact
        variant="plain"
        label={t('empty.showAll')}
        onPress={() => store.setState({ filter: 'all' })}
      />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    paddingRight: 4,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  summary: { flex: 1 },
}));
