import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Asset, Version } from '../../../../domain/schemas/assets';
import { listVersions } from '../../../../domain/versions';
import { useLimitedList } from '../../../shared/hooks/useLimitedList';
import { SPACE } from '../../../shared/theme/metrics';
import { Button } from '../../../shared/ui/Button';
import { Sheet } from '../../../shared/ui/Sheet';
import { useRemovableVersions } from '../hooks/useRemovableVersions';
import { useRemoveVersion } from '../hooks/useRemoveVersion';
import { useVersionSession } from '../sessionContext';
import { VersionRow } from './VersionRow';

interface Props {
  visible: boolean;
  asset: Asset;
  onClose: () => void;
}

export function VersionListSheet({
  visible,
  asset,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation('versions');
  const session = useVersionSession();
  const removeVersion = useRemoveVersion(asset, ({ versionId }) => {
    // `session` is that of the removal, so Undo returns only to a version that was on screen.
    if (versionId === session.version?.versionId) {
      session.selectVersion(versionId);
    }
  });
  const removableVersions = useRemovableVersions(asset);
  const { visibleItems, moreButton } = useLimitedList(listVersions(asset));

  const closeBefore =
    (action: (version: Version) => unknown) => (version: Version) => {
      onClose();
      action(version);
    };

  return (
    <Sheet
      isMenu
      visible={visible}
      title={t('commands.list')}
      onClose={onClose}
      action={
        removableVersions.length > 0 && (
          <Button
            variant="plain"
            label={t('commands.unstack')}
            onPress={() => session.openSheet('unstack')}
          />
        )
      }
      footer={
        session.canUpload && (
          <Button
            variant="outlined"
            icon="upload"
            label={t('commands.upload')}
            onPress={() => session.openSheet('upload')}
          />
        )
      }
    >
      <View style={styles.list}>
        {visibleItems.map(version => (
          <VersionRow
            key={version.versionId}
            asset={asset}
            version={version}
            isShown={version.versionId === session.version?.versionId}
            canRemove={removableVersions.includes(version)}
            onSelect={closeBefore(({ versionId }) =>
              session.selectVersion(versionId),
            )}
            onCompare={closeBefore(session.startComparison)}
            onRemove={closeBefore(removeVersion)}
          />
        ))}
        {moreButton}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: 2, marginHorizontal: -8, marginBottom: -SPACE.xs },
});
