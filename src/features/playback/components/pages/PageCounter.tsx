import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { numberTextSchema } from '../../../../../domain/numberText';
import { MIN_TOUCH_SIZE, SPACE } from '../../../../shared/theme/metrics';
import { PromptSheet } from '../../../../shared/ui/PromptSheet';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import type { DocumentPaging } from '../../documentPaging';
import { MAX_CONTROL_FONT_SCALE } from '../transport/transportMetrics';

const TEXT_PROPS = {
  size: 13,
  tabular: true,
  maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
} as const;

/** Reads "2 / 12". A tap asks for a page number. */
export function PageCounter({
  paging: { page, pageCount, selectPage },
}: {
  paging: DocumentPaging;
}): ReactNode {
  const { t } = useTranslation('playback', { keyPrefix: 'pages' });
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const rangeError = t('rangeError', { pageCount });
  return (
    <>
      <Touchable
        aria-label={t('counter', { page, pageCount })}
        onPress={() => setIsPromptOpen(true)}
        style={styles.button}
      >
        <Text {...TEXT_PROPS} weight="bold">
          {page}
          <Text {...TEXT_PROPS} color="inkSoft">{` / ${pageCount}`}</Text>
        </Text>
      </Touchable>
      <PromptSheet
        visible={isPromptOpen}
        title={t('goTo')}
        label={t('numberLabel', { pageCount })}
        submitLabel={t('go')}
        initialText={String(page)}
        inputProps={{ inputMode: 'numeric' }}
        schema={numberTextSchema.pipe(
          z.int(rangeError).min(1, rangeError).max(pageCount, rangeError),
        )}
        onSubmit={selectPage}
        onClose={() => setIsPromptOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
  },
});
