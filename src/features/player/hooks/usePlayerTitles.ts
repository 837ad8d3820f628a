import { useTranslation } from 'react-i18next';
import { usePlayer } from '../playerContext';

export function usePlayerTitles(): { title: string; subtitle: string } {
  const { t } = useTranslation('player');
  const { asset, version, index, assetIds } = usePlayer();
  const values = { position: index + 1, total: assetIds.length };
  return {
    title: asset?.name ?? t('missing.header'),
    subtitle:
      asset && version && asset.versionNumber > 1
        ? t('positionWithVersion', {
            ...values,
            version: version.versionNumber,
          })
        : t('position', values),
  };
}
