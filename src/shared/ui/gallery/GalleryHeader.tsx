import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GALLERY_LOGO_SIZE,
  isWordmark,
} from '../../../../domain/schemas/studios';
import { useApi } from '../../api/viewerContext';
import { LinkedText } from '../../links/LinkedText';
import { useLinkViewer } from '../../links/useLinkViewer';
import { SPACE } from '../../theme/metrics';
import { StudioLogo } from '../StudioLogo';
import { Text } from '../Text';
import type { GalleryPage } from './galleryItem';

interface Props {
  page: GalleryPage;
  hasItems: boolean;
}

export function GalleryHeader({ page, hasItems }: Props): ReactNode {
  const { t } = useTranslation('shareViewer', { keyPrefix: 'gallery' });
  const { serverUrl } = useApi();
  const { openLink, linkSheet } = useLinkViewer();
  return (
    <View style={styles.header}>
      <View style={[styles.studio, page.studioLogo && styles.studioWithLogo]}>
        {page.studioLogo && (
          <StudioLogo
            serverUrl={serverUrl}
            logo={page.studioLogo}
            size={GALLERY_LOGO_SIZE}
            label={page.studioName}
          />
        )}
        <Text size={13} weight="medium" color="inkSoft" style={styles.expanded}>
          {!isWordmark(page.studioLogo) && page.studioName}
        </Text>
      </View>
      <Text role="heading" size={24} weight="bold" style={styles.line}>
        {page.title}
      </Text>
      {page.description !== '' && (
        <Text selectable size={15} color="inkSoft" style={styles.line}>
          <LinkedText text={page.description} onOpenLink={openLink} />
        </Text>
      )}
      {hasItems && (
        <Text size={12} color="inkSoft" style={styles.notice}>
          {t('engagementNotice')}
        </Text>
      )}
      {linkSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACE.lg },
  studio: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  studioWithLogo: { marginBottom: SPACE.sm },
  notice: { marginTop: 8 },
  line: { marginTop: 4, maxWidth: 728 },
  expanded: { flex: 1 },
});
