import { union } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../../shared/ui/Row';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import type { DraftAsset } from '../../hooks/useDraftAssets';
import type { ShareFormControl } from '../../shareForm';

interface Props {
  assets: DraftAsset[];
  control: ShareFormControl;
}

/** "Update to latest" for all of `assets`, while any has a newer version. */
export function OutdatedRow({ assets, control }: Props): ReactNode {
  const { t } = useTranslation('shares', { keyPrefix: 'assets' });
  const { field } = useController({ control, name: 'updateToLatest' });
  const outdatedIds = assets
    .filter(asset => !asset.isLatest)
    .map(({ id }) => id);
  return (
    outdatedIds.length > 0 && (
      <RowGroup>
        <Row
          icon="history"
          color="tint"
          label={t('updateToLatest')}
          description={t('outdatedCount', { count: outdatedIds.length })}
          onPress={() => field.onChange(union(field.value, outdatedIds))}
        />
      </RowGroup>
    )
  );
}
