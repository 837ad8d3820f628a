import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Asset } from '../../../../domain/schemas/assets';
import type { DialogProps } from '../../../shared/hooks/useDialog';
import { SPACE } from '../../../shared/theme/metrics';
import { Button } from '../../../shared/ui/Button';
import { Row } from '../../../shared/ui/Row';
import { Sheet } from '../../../shared/ui/Sheet';
import { Text } from '../../../shared/ui/Text';
import { VersionThumbnail } from './VersionThumbnail';

const MAX_LISTED_ASSETS = 3;

/** `input` holds the assets whose names an upload repeats. */
export function NameConflictSheet({
  visible,
  input: assets,
  onAnswer,
}: DialogProps<Asset[], 'keepBoth' | 'newVersion'>): ReactNode {
  const { t } = useTranslation(['versions', 'common']);
  const unlistedCount = assets.length - MAX_LISTED_ASSETS;
  return (
    <Sheet
      visible={visible}
      title={t('conflict.title', { count: assets.length })}
      onClose={() => onAnswer(null)}
    >
      <View style={styles.content}>
        {assets.slice(0, MAX_LISTED_ASSETS).map(asset => (
          <Row
            key={asset.id}
            leading={<VersionThumbnail version={asset} />}
            label={asset.name}
            description={t('conflict.current', { number: asset.versionNumber })}
          />
        ))}
        {unlistedCount > 0 && (
          <Text weight="medium">
            {t('conflict.more', { count: unlistedCount })}
          </Text>
        )}
        <Text color="inkSoft" style={styles.message}>
          {t('conflict.message')}
        </Text>
        <Button
          label={t('conflict.newVersion')}
          onPress={() => onAnswer('newVersion')}
        />
        <Button
          variant="outlined"
          label={t('conflict.keepBoth')}
          onPress={() => onAnswer('keepBoth')}
        />
        <Button
          variant="quiet"
          label={t('common:cancel')}
          onPress={() => onAnswer(null)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm },
  message: { marginBottom: SPACE.xs },
});
