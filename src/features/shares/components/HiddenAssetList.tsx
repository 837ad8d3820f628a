import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HiddenAsset } from '../../../../domain/schemas/shares';
import { useLimitedList } from '../../../shared/hooks/useLimitedList';
import { Icon } from '../../../shared/ui/Icon';
import { MenuSheet } from '../../../shared/ui/MenuSheet';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { AssetRow } from '../../../shared/ui/AssetRow';

const SETTLED_REASONS: HiddenAsset['reason'][] = ['excluded', 'received'];

interface Props {
  assets: HiddenAsset[];
  /** Defaults to those of assets that have been in the Trash. */
  texts?: { title: string; footnote: string };
  /** A row above the assets. */
  children?: ReactNode;
  onShow: (assetId: string) => void;
  onRemove: (assetId: string) => void;
}

export function HiddenAssetList({
  assets,
  texts,
  children,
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
          {...texts}
        >
          {children}
          {visibleItems.map(asset => (
            <AssetRow
              key={asset.id}
              asset={asset}
              description={
                asset.reason === 'waiting'
                  ? undefined
                  : t(`hidden.reasons.${asset.reason}`)
              }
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
          menuAsset &&
            menuAsset.reason !== 'trashed' && {
              label: t(
                menuAsset.reason === 'restored'
                  ? 'hidden.show'
                  : 'waiting.show',
              ),
              icon: 'visibility-outline',
              onSelect: () => onShow(menuAsset.id),
            },
          menuAsset &&
            !SETTLED_REASONS.includes(menuAsset.reason) && {
              label: t(
                menuAsset.reason === 'waiting'
                  ? 'waiting.decline'
                  : 'assets.remove',
              ),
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
