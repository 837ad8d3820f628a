import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Asset, FieldPatch } from '../../../../domain/schemas/assets';
import { RADIUS, SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Text } from '../../../shared/ui/Text';
import { VerdictLabel } from '../../../shared/ui/VerdictLabel';
import { useEditFields } from '../../../sync/editHooks';
import {
  usePermissions,
  useProjectFields,
  useProjectPeople,
} from '../../../sync/overviewHooks';
import { useRecentTags } from '../hooks/useRecentTags';
import { CustomFieldRow } from './CustomFieldRow';
import { FieldRow } from './FieldRow';
import { RatingInput } from './RatingInput';
import { RatingStars } from './RatingStars';
import { RecentTagChips } from './RecentTagChips';
import { StatusLabel } from './StatusLabel';
import { StatusSheet } from './StatusSheet';
import { TagSheet } from './TagSheet';

interface Props {
  asset: Asset;
  /** The version on screen, which a decision is recorded against. An older one has no Status. */
  versionId: string;
  /** False while they are shown elsewhere on the screen. */
  showsRecentTags: boolean;
}

/** All of an asset's fields in a scrolling list, editable as far as the viewer's permissions go. */
export function FieldList({
  asset,
  versionId,
  showsRecentTags,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('fields');
  const { projectId } = asset;
  const permissions = usePermissions(projectId);
  const fields = useProjectFields(projectId);
  const people = useProjectPeople(projectId);
  const editFields = useEditFields(projectId);
  const { recentTags } = useRecentTags(projectId);
  const [openSheet, setOpenSheet] = useState<'status' | 'tags' | null>(null);

  const olderVersion = asset.olderVersions.find(
    version => version.versionId === versionId,
  );
  const canEdit = permissions.includes('editFields');
  const applyPatch = (patch: FieldPatch): void => {
    editFields([{ id: asset.id, versionId }], patch);
  };
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <RowGroup flat>
        {olderVersion ? (
          <FieldRow
            name={t('olderVerdict', { number: olderVersion.versionNumber })}
          >
            <VerdictLabel verdict={olderVersion.verdict} size={13} />
          </FieldRow>
        ) : (
          <FieldRow
            name={t('status')}
            onEdit={
              permissions.includes('decide') && (() => setOpenSheet('status'))
            }
          >
            <StatusLabel asset={asset} size={13} />
          </FieldRow>
        )}
        <FieldRow name={t('rating')}>
          {canEdit ? (
            <View style={styles.stars}>
              <RatingInput
                rating={asset.rating}
                size={28}
                onChange={rating => applyPatch({ rating })}
              />
            </View>
          ) : (
            <RatingStars rating={asset.rating} size={20} />
          )}
        </FieldRow>
        <FieldRow
          name={t('tags')}
          onEdit={canEdit && (() => setOpenSheet('tags'))}
        >
          <View style={styles.tags}>
            {asset.tags.map(tag => (
              <View key={tag} style={styles.tag}>
                <Text size={12} weight="semibold" numberOfLines={1}>
                  {tag}
                </Text>
              </View>
            ))}
            {asset.tags.length === 0 && (
              <Text color="inkSoft">{t('noValue')}</Text>
            )}
          </View>
        </FieldRow>
        {canEdit && showsRecentTags && recentTags.length > 0 && (
          <FieldRow name={t('recentTags')}>
            <RecentTagChips
              recentTags={recentTags}
              assetTags={asset.tags}
              alignment="flex-end"
              onChange={applyPatch}
            />
          </FieldRow>
        )}
        {fields.map(field => (
          <CustomFieldRow
            key={`${asset.id}/${field.id}`}
            field={field}
            value={asset.custom[field.id]}
            people={people}
            canEdit={canEdit}
            onChange={value => applyPatch({ custom: { [field.id]: value } })}
          />
        ))}
      </RowGroup>
      <StatusSheet
        visible={openSheet === 'status' && !olderVersion}
        value={asset.status}
        permissions={permissions}
        onSelect={status => applyPatch({ status })}
        onClose={closeSheet}
      />
      <TagSheet
        key={asset.id}
        visible={openSheet === 'tags'}
        projectId={projectId}
        assets={[asset]}
        onChange={applyPatch}
        onClose={closeSheet}
      />
    </ScrollView>
  );
}

const useStyles = defineStyles(colors => ({
  content: { paddingHorizontal: SPACE.md },
  stars: { flexShrink: 1, marginRight: -8 },
  tags: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
    paddingVertical: 7,
  },
  tag: {
    minHeight: 30,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
}));
