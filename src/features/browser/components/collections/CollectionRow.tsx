import type { ReactNode } from 'react';
import type { Collection } from '../../../../../domain/schemas/collections';
import { RADIUS, SPACE } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { Row } from '../../../../shared/ui/Row';
import { CollectionIcon } from './CollectionIcon';

interface Props {
  collection: Collection;
  isSelected: boolean;
  onOpen: (collectionId: string) => void;
}

/** A collection in the tablet's tree. */
export function CollectionRow({
  collection,
  isSelected,
  onOpen,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row
      role="radio"
      aria-label={collection.name}
      aria-checked={isSelected}
      label={collection.name}
      leading={<CollectionIcon collection={collection} />}
      onPress={() => onOpen(collection.id)}
      style={[styles.row, isSelected && styles.selected]}
    />
  );
}

const useStyles = defineStyles(colors => ({
  row: {
    marginHorizontal: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  selected: { backgroundColor: colors.tintWash },
}));
