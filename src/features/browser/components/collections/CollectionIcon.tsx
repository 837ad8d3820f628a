import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Collection } from '../../../../../domain/schemas/collections';
import { Icon } from '../../../../shared/ui/Icon';
import { KeepMark } from '../../../transfers/components/KeepMark';

export function CollectionIcon({
  collection,
}: {
  collection: Collection;
}): ReactNode {
  return (
    <View>
      <Icon name="bookmark-outline" color="tint" />
      <KeepMark item={collection} />
    </View>
  );
}
