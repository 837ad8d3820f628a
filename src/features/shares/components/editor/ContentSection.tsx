import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../../shared/theme/metrics';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { Segments } from '../../../../shared/ui/Segments';
import { Text } from '../../../../shared/ui/Text';
import { ToggleRow } from '../../../../shared/ui/Toggle';
import { SHARE_CONTENTS } from '../../shareForm';
import { AssetSection, type AssetSectionProps } from './AssetSection';
import { FolderField } from './FolderField';
import { OutdatedRow } from './OutdatedRow';

/** What the link shows: chosen assets, a followed folder, or nothing. */
export function ContentSection(props: AssetSectionProps): ReactNode {
  const { t } = useTranslation('shares');
  const { project, assets, control } = props;
  const { field: content } = useController({ control, name: 'content' });
  const { field: autoUpdate } = useController({ control, name: 'autoUpdate' });
  const followsFolder = content.value === 'folder';
  return (
    <View style={styles.section}>
      <RowGroup title={t('content.title')}>
        <View style={styles.choice}>
          <Segments
            label={t('content.title')}
            options={SHARE_CONTENTS.map(value => ({
              value,
              label: t(`content.labels.${value}`),
            }))}
            value={content.value}
            onChange={content.onChange}
          />
          {content.value !== 'assets' && (
            <Text size={12} color="inkSoft">
              {t(`content.hints.${content.value}`)}
            </Text>
          )}
        </View>
        {followsFolder && (
          <FolderField
            project={project}
            control={control}
            name="folderId"
            label={t('folder.label')}
          />
        )}
        {followsFolder && (
          <ToggleRow
            icon="layers-outline"
            label={t('folder.autoUpdate')}
            description={t('folder.autoUpdateHint')}
            checked={autoUpdate.value}
            onChange={autoUpdate.onChange}
          />
        )}
      </RowGroup>
      {content.value === 'assets' && <AssetSection {...props} />}
      {followsFolder && <OutdatedRow assets={assets} control={control} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  choice: { paddingVertical: 12, gap: SPACE.sm },
});
