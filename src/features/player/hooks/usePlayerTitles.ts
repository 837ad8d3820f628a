import { useTranslation } from 'react-i18next';
import { chooseVersionTitle } from '../../../../domain/versionNames';
import { usePlayer } from '../playerContext';

export function usePlayerTitles(): { title: string; subtitle: string } {
  const { t } = useTranslation('player');
  const { asset, version, index, assetIds, folderLabel } = usePlayer();
  const values = { position: index + 1, total: assetIds.length };
  const position =
    asset && version && asset.versionNumber > 1
      ? t('positionWithVersion', {
          ...values,
          version: version.versionNumber,
        })
      : t('position', values);
  return {
    title:
      asset && version
        ? chooseVersionTitle(asset.name, version.versionName)
        : t('missing.header'),
    subtitle: folderLabel ? `${position} · ${folderLabel}` : position,
  };
}
