import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { omitJoinedCaptionFiles } from '../../../../../domain/captionFiles';
import { allowsDownload } from '../../../../../domain/permissions';
import type { Asset } from '../../../../../domain/schemas/assets';
import { canReviewMedia } from '../../../../../domain/shareRules';
import { RADIUS } from '../../../../shared/theme/metrics';
import { Banner } from '../../../../shared/ui/Banner';
import type { ShareFormControl } from '../../shareForm';

/** Tells the sender of files that recipients can neither see nor download. */
export function NoPreviewWarning({
  control,
  assets,
}: {
  control: ShareFormControl;
  assets: Asset[];
}): ReactNode {
  const { t } = useTranslation('shares');
  const [allowDownload, watermark] = useWatch({
    control,
    name: ['allowDownload', 'watermark'],
  });
  const canDownload = allowsDownload({ allowDownload, watermark });
  const names = omitJoinedCaptionFiles(assets)
    .filter(asset => !asset.processing && !canReviewMedia(asset, canDownload))
    .map(({ name }) => name);
  return (
    names.length > 0 && (
      <View style={styles.frame}>
        <Banner
          icon="hide-image-outline"
          message={t(
            watermark ? 'watermark.noPreview' : 'permissions.noPreview',
            {
              count: names.length,
              name: names[0] ?? '',
            },
          )}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: RADIUS.md },
});
