import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../shared/ui/Header';
import { IconButton } from '../../../shared/ui/IconButton';
import { usePlayerTitles } from '../hooks/usePlayerTitles';
import { usePlayer } from '../playerContext';
import { PlayerMenu } from './PlayerMenu';

export function PlayerHeader(): ReactNode {
  const { t } = useTranslation('player');
  const { closePlayer, shareAsset } = usePlayer();
  return (
    <Header
      {...usePlayerTitles()}
      onBack={closePlayer}
      trailing={
        <>
          {shareAsset && (
            <IconButton
              icon="ios-share"
              label={t('share')}
              onPress={shareAsset}
            />
          )}
          <PlayerMenu />
        </>
      }
    />
  );
}
