import { rangeRight } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_RATING } from '../../../../domain/limits';
import { MenuSheet } from '../../../shared/ui/MenuSheet';
import { RatingStars } from './RatingStars';

interface Props {
  visible: boolean;
  value: number | 'mixed';
  onSelect: (rating: number) => void;
  onClose: () => void;
}

export function RatingSheet({
  visible,
  value,
  onSelect,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation('fields');
  const items = rangeRight(MAX_RATING + 1).map(rating => ({
    label: t('stars', { count: rating }),
    leading: (
      <View aria-hidden>
        <RatingStars rating={rating} size={20} />
      </View>
    ),
    selected: rating === value,
    onSelect: () => onSelect(rating),
  }));
  return (
    <MenuSheet
      visible={visible}
      title={
        value === 'mixed' ? t('mixedTitle', { name: t('rating') }) : t('rating')
      }
      items={items}
      onClose={onClose}
    />
  );
}
