import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Asset, Version } from '../../../../domain/schemas/assets';
import { formatAge, formatProcessing } from '../../../shared/format';
import { useCurrentMinute } from '../../../shared/hooks/useCurrentMinute';
import { RADIUS, SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { IconButton } from '../../../shared/ui/IconButton';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import { usePerson } from '../../../sync/overviewHooks';
import { useVersionNotes } from '../hooks/useVersionNotes';
import { VersionThumbnail } from './VersionThumbnail';

interface Props {
  asset: Asset;
  version: Version;
  isShown: boolean;
  canRemove: boolean;
  onSelect: (version: Version) => void;
  onCompare: (version: Version) => void;
  onRemove: (version: Version) => void;
}

function DetailLine({
  parts,
}: {
  parts: (string | false | undefined)[];
}): ReactNode {
  return (
    <Text size={12} color="inkSoft" numberOfLines={1}>
      {compact(parts).join(' · ')}
    </Text>
  );
}

export function VersionRow({
  asset,
  version,
  isShown,
  canRemove,
  onSelect,
  onCompare,
  onRemove,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('versions');
  const { versionId, versionNumber: number } = version;
  const uploader = usePerson(version.versionUploaderId);
  const now = useCurrentMinute();
  const notes = useVersionNotes(asset, versionId);
  const openCount = notes.open.length;

  return (
    <View style={[styles.row, isShown && styles.shown]}>
      <Touchable
        role="radio"
        aria-checked={isShown}
        onPress={() => onSelect(version)}
        style={styles.summary}
      >
        <VersionThumbnail version={version} />
        <View style={styles.labels}>
          <View style={styles.title}>
            <Text weight="semibold" color={isShown ? 'tint' : 'ink'}>
              {t('list.name', { number })}
            </Text>
            {versionId === asset.versionId && (
              <Text size={11} weight="semibold" color="inkSoft">
                {t('list.newest')}
              </Text>
            )}
          </View>
          {version.versionName !== null && (
            <DetailLine parts={[version.versionName]} />
          )}
          <DetailLine
            parts={[
              uploader?.displayName,
              formatAge(version.versionCreatedAt, 'long', now),
            ]}
          />
          <DetailLine
            parts={[
              version.processing && formatProcessing(version.progress),
              t('list.comments', { count: notes.all.length }),
              openCount > 0 && t('list.openCount', { count: openCount }),
            ]}
          />
        </View>
      </Touchable>
      {!isShown && (
        <IconButton
          icon="compare"
          label={t('commands.compare', { number })}
          onPress={() => onCompare(version)}
        />
      )}
      {canRemove && (
        <IconButton
          icon="delete-outline"
          color="inkSoft"
          label={t('list.remove', { number })}
          onPress={() => onRemove(version)}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.md },
  shown: { backgroundColor: colors.tintWash },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 8,
  },
  labels: { flex: 1 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE.xs,
  },
}));
