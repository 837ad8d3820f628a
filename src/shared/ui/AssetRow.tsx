import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SharedAsset } from '../../../domain/schemas/shares';
import { getIconKind, MediaThumbnail } from './MediaThumbnail';
import { Row, type RowProps } from './Row';

export const ASSET_THUMBNAIL_SIZE = {
  width: 64,
  height: 40,
  marginVertical: 8,
};

interface Props extends Omit<RowProps, 'label'> {
  asset: Pick<SharedAsset, 'name' | 'kind' | 'thumbKey' | 'versionNumber'> & {
    isLatest?: boolean;
  };
}

export function AssetRow({
  asset,
  description,
  ...rowProps
}: Props): ReactNode {
  const { t } = useTranslation('shares');
  const { name, thumbKey, versionNumber, isLatest = true } = asset;
  const hasOneVersion = isLatest && versionNumber === 1;
  const details = compact([
    description,
    !hasOneVersion &&
      t(isLatest ? 'version' : 'outdatedVersion', { number: versionNumber }),
  ]);
  return (
    <Row
      {...rowProps}
      label={name}
      description={details.join(' · ') || undefined}
      leading={
        <MediaThumbnail
          thumbKey={thumbKey}
          kind={getIconKind(asset)}
          style={ASSET_THUMBNAIL_SIZE}
        />
      }
    />
  );
}
