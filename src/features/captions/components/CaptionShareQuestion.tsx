import { uniq } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Version } from '../../../../domain/schemas/assets';
import { SPACE } from '../../../shared/theme/metrics';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { Sheet } from '../../../shared/ui/Sheet';
import { Text } from '../../../shared/ui/Text';
import { usePermissions } from '../../../sync/overviewHooks';
import { useFolderAssets } from '../../../sync/recordHooks';
import { useTrackCommands } from '../hooks/useTrackCommands';

const MAX_LISTED_NAMES = 5;

interface Props {
  projectId: string;
  versions: Version[];
}

/** Asks those who may share about the caption files that joined any of `versions` after it was shared. */
export function CaptionShareQuestion({
  projectId,
  versions,
}: Props): ReactNode {
  const { t } = useTranslation('captions', { keyPrefix: 'sharing' });
  const canShare = usePermissions(projectId).includes('manageShares');
  const { setTracksShared } = useTrackCommands(projectId);
  const pendingTracks = useMemo(
    () =>
      versions
        .flatMap(version => version.captionTracks ?? [])
        .filter(track => track.shareState === 'pending' && track.cuesKey),
    [versions],
  );
  // The answer applies only to the tracks that the sheet has named.
  const [{ tracks, isOpen }, setSheet] = useState({
    tracks: pendingTracks,
    isOpen: false,
  });
  const closeSheet = (): void => setSheet({ tracks, isOpen: false });
  const sendAnswer = (isShared: boolean): void => {
    closeSheet();
    setTracksShared(tracks, isShared);
  };

  const fileNames = uniq(tracks.map(track => track.name));
  const names = fileNames.slice(0, MAX_LISTED_NAMES).join(', ');
  const unlistedCount = fileNames.length - MAX_LISTED_NAMES;
  return (
    <>
      {canShare && pendingTracks.length > 0 && (
        <Banner
          tone="info"
          icon="closed-caption-outline"
          message={t('question')}
          onPress={() => setSheet({ tracks: pendingTracks, isOpen: true })}
        />
      )}
      <Sheet visible={isOpen} title={t('question')} onClose={closeSheet}>
        <View style={styles.content}>
          <Text color="inkSoft" style={styles.message}>
            {t('message', {
              count: fileNames.length,
              names:
                unlistedCount > 0
                  ? t('moreNames', { names, count: unlistedCount })
                  : names,
            })}
          </Text>
          <Button label={t('share')} onPress={() => sendAnswer(true)} />
          <Button
            label={t('withhold')}
            variant="outlined"
            onPress={() => sendAnswer(false)}
          />
        </View>
      </Sheet>
    </>
  );
}

export function FolderCaptionQuestion({
  projectId,
  folderId,
}: {
  projectId: string;
  folderId: string;
}): ReactNode {
  const assets = useFolderAssets(projectId, folderId);
  return <CaptionShareQuestion projectId={projectId} versions={assets} />;
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm },
  message: { marginBottom: SPACE.xs },
});
