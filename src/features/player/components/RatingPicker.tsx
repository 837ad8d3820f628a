import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../shared/theme/metrics';
import { Touchable } from '../../../shared/ui/Touchable';
import { RatingInput } from '../../fields/components/RatingInput';
import { RatingSheet } from '../../fields/components/RatingSheet';
import { RatingStars } from '../../fields/components/RatingStars';

const SMALL_STAR_SIZE = 17;
/** The least size at which a star's button is `MIN_TOUCH_SIZE` wide. */
const LARGE_STAR_SIZE = 30;

interface Props {
  rating: number;
  /** Makes each star a button. Otherwise the five are one button, which opens a sheet. */
  isInline: boolean;
  /** Undefined shows the rating read-only. */
  onChange: ((rating: number) => void) | undefined;
}

export function RatingPicker({ rating, isInline, onChange }: Props): ReactNode {
  const { t } = useTranslation(['player', 'fields']);
  const [isOpen, setIsOpen] = useState(false);
  const smallStars = <RatingStars rating={rating} size={SMALL_STAR_SIZE} />;
  if (!onChange) {
    return smallStars;
  }
  return (
    <>
      {isInline ? (
        <RatingInput
          rating={rating}
          size={LARGE_STAR_SIZE}
          onChange={onChange}
        />
      ) : (
        <Touchable
          aria-label={t('review.rating', {
            rating: t('fields:stars', { count: rating }),
          })}
          onPress={() => setIsOpen(true)}
          style={styles.button}
        >
          <View aria-hidden>{smallStars}</View>
        </Touchable>
      )}
      <RatingSheet
        visible={isOpen}
        value={rating}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
