import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

interface Props {
  /** What the visitor's uploads are doing. */
  status?: string | null;
  onPress: () => void;
}

export function SendFilesCard({ status, onPress }: Props): ReactNode {
  const { t } = useTranslation('shareViewer', { keyPrefix: 'uploads' });
  return (
    <View style={styles.card}>
      <RowGroup>
        <Row
          chevron
          icon="upload"
          color="tint"
          label={t('title')}
          description={status ?? t('privacy')}
          onPress={() => onPress()}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACE.md },
});
