import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ShareFolder } from '../../../../domain/schemas/visits';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  /** From the top down to the open folder. */
  chain: ShareFolder[];
  onOpenFolder: (folderId: string | null) => void;
}

export function GalleryPath({ chain, onOpenFolder }: Props): ReactNode {
  const { t } = useTranslation('shareViewer', { keyPrefix: 'gallery' });
  const ancestors = [{ id: null, name: t('top') }, ...chain.slice(0, -1)];
  return (
    <View role="navigation" aria-label={t('path')} style={styles.path}>
      {ancestors.map(({ id, name }) => (
        <Fragment key={id ?? ''}>
          <Touchable onPress={() => onOpenFolder(id)} style={styles.segment}>
            <Text size={15} weight="semibold" color="tint" numberOfLines={1}>
              {name}
            </Text>
          </Touchable>
          <Icon name="chevron-right" size={18} color="inkSoft" />
        </Fragment>
      ))}
      <View style={styles.segment}>
        <Text size={15} weight="bold" numberOfLines={1}>
          {chain.at(-1)?.name}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  path: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 2,
  },
  segment: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '90%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
});
