import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HiddenAsset } from '../../../../domain/schemas/shares';
import { useLimitedList } from '../../../shared/hooks/useLimitedList';
import { Icon } from '../../../shared/ui/Icon';
import { MenuSheet } from '../../../shared/ui/MenuSheet';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { AssetRow } from '../../../shared/ui/AssetRow';

interface Props {
  assets: HiddenAsset[];
  onShow: (assetId: string) => void;
  onRemove: (assetId: string) => void;
}

export function HiddenAssetList({
  assets,
  onShow,
  onRemove,
}: Props): ReactNode {
  const { t } = useTranslation('shares');
  const { visibleItems, moreButton } = useLimitedList(assets);
  const [menuAsset, setMenuAsset] = useState<HiddenAsset | null>(null);
  return (
    <>
      {assets.length > 0 && (
        <RowGroup
          title={t('hidden.title', { count: assets.length })}
          footnote={t('hidden.footnote')}
        >
          {visibleItems.map(asset => (
            <AssetRow
              key={asset.id}
              asset={asset}
              description={t(`hidden.reasons.${asset.reason}`)}
              trailing={<Icon name="more-horiz" color="inkSoft" />}
              onPress={() => setMenuAsset(asset)}
            />
          ))}
          {moreButton}
        </RowGroup>
      )}
      <MenuSheet
        visible={menuAsset !== null}
        title={menuAsset?.name ?? ''}
        items={[
          menuAsset?.reason === 'restored' && {
            label: t('hidden.show'),
            icon: 'visibility-outline',
            onSelect: () => onShow(menuAsset.id),
          },
          menuAsset && {
            label: t('assets.remove'),
            icon: 'close',
            color: 'rejected',
            onSelect: () => onRemove(menuAsset.id),
          },
        ]}
        onClose={() => setMenuAsset(null)}
      />
    </>
  );
}
