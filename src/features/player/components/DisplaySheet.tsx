import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canHaveCrop } from '../../../../domain/commentRules';
import type { Version } from '../../../../domain/schemas/assets';
import { useHardwareBack } from '../../../shared/hooks/useHardwareBack';
import { PreferenceRow } from '../../../shared/preferences/PreferenceRow';
import { SPACE } from '../../../shared/theme/metrics';
import { DockedSheet } from '../../../shared/ui/DockedSheet';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { usePermissions } from '../../../sync/overviewHooks';
import { CaptionRows } from '../../captions/components/CaptionRows';
import { useCrop } from '../../comments/session/useCrop';
import { useCompare } from '../../compare/compareContext';
import { CompareOptions } from '../../compare/components/CompareOptions';
import { GuideRows } from '../../guides/components/GuideRows';
import { ProgrammeRow } from '../../playback/components/ProgrammeRow';
import { VolumeRows } from '../../playback/components/VolumeRows';
import { useProgrammeChoice } from '../../playback/hooks/useProgrammeChoice';
import { isPlayable } from '../../playback/mediaKinds';
import { LOOP_PREFERENCE } from '../../playback/preferences';
import { usePlayer } from '../playerContext';
import { AUTO_ADVANCE_PREFERENCE, AUTOPLAY_PREFERENCE } from '../preferences';

interface Props {
  version: Version;
}

function FrameSection({ version }: Props): ReactNode {
  const { crop, setCrop } = useCrop(version);
  const { width, height } = version;
  return canHaveCrop(version) && width && height ? (
    <GuideRows picture={{ width, height }} crop={crop} onChange={setCrop} />
  ) : null;
}

function SoundSection({ version }: Props): ReactNode {
  const { t } = useTranslation(['player', 'playback']);
  const { playback, setIsDisplayOpen } = usePlayer();
  const programmeChoice = useProgrammeChoice(playback);
  return (
    <RowGroup
      flat
      title={t(
        version.kind === 'video'
          ? 'display.captionsAndSound'
          : 'playback:sound.title',
      )}
    >
      {version.kind === 'video' && (
        <CaptionRows onClose={() => setIsDisplayOpen(false)} />
      )}
      {programmeChoice && (
        <ProgrammeRow playback={playback} choice={programmeChoice} />
      )}
      <VolumeRows />
    </RowGroup>
  );
}

function PlaybackSection({ version }: Props): ReactNode {
  const { t } = useTranslation(['player', 'playback']);
  const canReview = usePermissions(usePlayer().projectId).includes('decide');
  return (
    <RowGroup flat title={t('display.playback')}>
      {isPlayable(version) && (
        <PreferenceRow
          icon="repeat"
          label={t('playback:loop')}
          preference={LOOP_PREFERENCE}
        />
      )}
      <PreferenceRow
        icon="play-arrow"
        label={t('autoplay')}
        description={t('autoplayHint')}
        preference={AUTOPLAY_PREFERENCE}
      />
      {canReview && (
        <PreferenceRow
          icon="skip-next-outline"
          label={t('autoAdvance')}
          description={t('autoAdvanceHint')}
          preference={AUTO_ADVANCE_PREFERENCE}
        />
      )}
    </RowGroup>
  );
}

/** How the media shows and plays. It takes the panel's place, so it never covers the picture. */
export function DisplaySheet({ version }: Props): ReactNode {
  const { t } = useTranslation('player');
  const { isActive, setIsDisplayOpen } = usePlayer();
  const compare = useCompare();
  const closeSheet = (): void => setIsDisplayOpen(false);
  useHardwareBack(isActive, closeSheet);
  return (
    <DockedSheet title={t('display.title')} onClose={closeSheet}>
      <View style={styles.sections}>
        {compare?.isLinked && (
          <RowGroup flat title={t('display.compare')}>
            <CompareOptions compare={compare} />
          </RowGroup>
        )}
        <FrameSection version={version} />
        {isPlayable(version) && <SoundSection version={version} />}
        <PlaybackSection version={version} />
      </View>
    </DockedSheet>
  );
}

const styles = StyleSheet.create({ sections: { gap: SPACE.sm } });
