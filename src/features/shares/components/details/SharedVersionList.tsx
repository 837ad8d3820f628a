import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  SharedAsset,
  ShareDetails,
} from '../../../../../domain/schemas/shares';
import { useLimitedList } from '../../../../shared/hooks/useLimitedList';
import { ConfirmSheet } from '../../../../shared/ui/ConfirmSheet';
import { Icon } from '../../../../shared/ui/Icon';
import { MediaThumbnail } from '../../../../shared/ui/MediaThumbnail';
import { MenuSheet, type MenuItem } from '../../../../shared/ui/MenuSheet';
import { Row } from '../../../../shared/ui/Row';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { useUpdateShare } from '../../hooks/useUpdateShare';
import { ASSET_THUMBNAIL_SIZE } from '../../../../shared/ui/AssetRow';

type SharedVersion = SharedAsset['versions'][number];

/** The assets of which the link holds several versions, each of which can be withdrawn. */
export function SharedVersionList({
  share,
}: {
  share: ShareDetails;
}): ReactNode {
  const { t } = useTranslation('shares', { keyPrefix: 'versions' });
  const { mutate: saveChange } = useUpdateShare(share.id);
  const { visibleItems, moreButton } = useLimitedList(
    share.assets.filter(asset => asset.versions.length > 1),
  );
  const [menuAsset, setMenuAsset] = useState<SharedAsset | null>(null);
  const [withdrawal, setWithdrawal] = useState<SharedVersion | null>(null);

  const describeVersion = ({
    isHidden,
    versionNumber: number,
  }: SharedVersion): string =>
    t(isHidden ? 'hiddenLabel' : 'label', { number });

  const toMenuItem = (version: SharedVersion): MenuItem => {
    const {
      versionId,
      versionNumber: number,
      thumbKey,
      kind,
      isHidden,
    } = version;
    const leading = (
      <MediaThumbnail
        thumbKey={thumbKey}
        kind={kind}
        style={ASSET_THUMBNAIL_SIZE}
      />
    );
    return isHidden
      ? {
          leading,
          label: t('show', { number }),
          onSelect: () => saveChange({ unhiddenVersionIds: [versionId] }),
        }
      : {
          leading,
          label: t('withdraw', { number }),
          color: 'rejected',
          onSelect: () => setWithdrawal(version),
        };
  };

  return (
    <>
      {visibleItems.length > 0 && (
        <RowGroup title={t('title')} footnote={t('footnote')}>
          {visibleItems.map(asset => (
            <Row
              key={asset.id}
              icon="layers-outline"
              label={asset.name}
              description={asset.versions.map(describeVersion).join(' · ')}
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
        items={menuAsset?.versions.map(toMenuItem) ?? []}
        onClose={() => setMenuAsset(null)}
      />
      <ConfirmSheet
        destructive
        visible={withdrawal !== null}
        title={t('confirmTitle', { number: withdrawal?.versionNumber ?? 0 })}
        message={t('confirmMessage')}
        confirmLabel={t('confirm')}
        onConfirm={() =>
          withdrawal &&
          saveChange({ withdrawnVersionIds: [withdrawal.versionId] })
        }
        onClose={() => setWithdrawal(null)}
      />
    </>
  );
}
