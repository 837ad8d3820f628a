import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Share } from '../../../../../domain/schemas/shares';
import { useDevice } from '../../../../shared/device/device';
import { SPACE } from '../../../../shared/theme/metrics';
import { Button } from '../../../../shared/ui/Button';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { Text } from '../../../../shared/ui/Text';
import { useShowToast } from '../../../../shared/ui/Toast';

export function LinkCard({ share }: { share: Share }): ReactNode {
  const { t } = useTranslation('shares');
  const { shareLink, copyText } = useDevice();
  const showToast = useShowToast();
  const { title, url } = share;
  const copyLink = async (): Promise<void> => {
    await copyText(url);
    showToast({ message: t('details.copied') });
  };
  return (
    <RowGroup>
      <View style={styles.content}>
        <Text weight="semibold">
          {t(`access.visibilities.${share.visibility}`)}
          {share.hasPasscode && ` · ${t('access.passcode')}`}
          {share.watermark && ` · ${t('watermark.label')}`}
        </Text>
        <Text selectable size={13} color="inkSoft" numberOfLines={1}>
          {url}
        </Text>
        <View style={styles.buttons}>
          <Button
            variant={shareLink ? 'outlined' : 'filled'}
            icon="content-copy-outline"
            label={t('details.copy')}
            onPress={copyLink}
            style={styles.button}
          />
          {shareLink && (
            <Button
              icon="ios-share"
              label={t('details.send')}
              onPress={() => shareLink({ title, url }).catch(copyLink)}
              style={styles.button}
            />
          )}
        </View>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: 12, gap: 2 },
  buttons: { flexDirection: 'row', gap: 8, marginTop: SPACE.sm },
  button: { flex: 1 },
});
