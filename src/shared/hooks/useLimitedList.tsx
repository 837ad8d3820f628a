import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';

const INITIAL_ROW_COUNT = 20;
const ROW_COUNT_STEP = 100;

/** Bounds the rows of a list that sits inside a scrolling form, where it cannot be virtualized. */
export function useLimitedList<Item>(items: Item[]): {
  visibleItems: Item[];
  moreButton: ReactNode;
} {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return {
    visibleItems: items.slice(0, rowCount),
    moreButton: items.length > rowCount && (
      <Button
        variant="plain"
        label={t('showMore', { count: items.length - rowCount })}
        onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
      />
    ),
  };
}
