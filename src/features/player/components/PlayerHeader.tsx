import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../shared/ui/Header';
import { IconButton } from '../../../shared/ui/IconButton';
import { useCompare } from '../../compare/compareContext';
import {
  CompareSwitch,
  EndComparisonButton,
} from '../../compare/components/CompareSwitch';
import { VersionButton } from '../../versions/components/VersionButton';
import { usePlayerTitles } from '../hooks/usePlayerTitles';
import { usePlayer } from '../playerContext';
import { PlayerMenu } from './PlayerMenu';

export function PlayerHeader(): ReactNode {
  const { t } = useTranslation('player');
  const { isVisitor, closePlayer, shareAsset, exportAction } = usePlayer();
  const titles = usePlayerTitles();
  const compare = useCompare();
  if (compare) {
    return (
      <Header
        title={<CompareSwitch compare={compare} />}
        leading={<EndComparisonButton compare={compare} />}
        trailing={<PlayerMenu />}
      />
    );
  }
  return (
    <Header
      {...titles}
      onBack={closePlayer}
      leading={<VersionButton />}
      trailing={
        <>
          {shareAsset && (
            <IconButton
              icon="ios-share"
              label={t('share')}
              onPress={shareAsset}
            />
          )}
          {isVisitor && exportAction && <IconButton {...exportAction} />}
          <PlayerMenu />
        </>
      }
    />
  );
}
