import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../shared/ui/Header';
import { IconButton } from '../../../shared/ui/IconButton';
import {
  CompareSwitch,
  EndComparisonButton,
} from '../../versions/components/compare/CompareBar';
import { VersionButton } from '../../versions/components/VersionButton';
import { useVersionSession } from '../../versions/sessionContext';
import { usePlayerTitles } from '../hooks/usePlayerTitles';
import { usePlayer } from '../playerContext';
import { PlayerMenu } from './PlayerMenu';

export function PlayerHeader(): ReactNode {
  const { t } = useTranslation('player');
  const { isVisitor, closePlayer, shareAsset, exportAction } = usePlayer();
  const titles = usePlayerTitles();
  const { comparison } = useVersionSession();
  if (comparison) {
    return (
      <Header
        title={<CompareSwitch />}
        leading={<EndComparisonButton />}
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
