import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/ui/IconButton';
import { usePlayer } from '../playerContext';

export function PagingButtons(): ReactNode {
  const { t } = useTranslation('player');
  const { selectPrevious, selectNext } = usePlayer();
  return (
    <>
      <IconButton
        icon="skip-previous-outline"
        label={t('previousAsset')}
        disabled={!selectPrevious}
        onPress={selectPrevious}
      />
      <IconButton
        icon="skip-next-outline"
        label={t('nextAsset')}
        disabled={!selectNext}
        onPress={selectNext}
      />
    </>
  );
}
