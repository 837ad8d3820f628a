import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/ui/IconButton';
import {
  resolvePage,
  type DocumentPaging,
} from '../../playback/documentPaging';
import type { CompareSession } from '../compareContext';
import type { BySide } from '../engine/alignment';
import { BarCaption } from './BarCaption';

interface Props {
  compare: CompareSession;
  pagings: BySide<DocumentPaging>;
}

/** Turns only the older version's page, for when a page was inserted or removed. */
export function PagePairStepper({
  compare: { playbacks, pairPages },
  pagings: { from, to },
}: Props): ReactNode {
  const { t } = useTranslation('compare', { keyPrefix: 'pages' });
  const number = playbacks.from.version.versionNumber;
  const { page, pageCount, requestedPage } = from;
  const stepOlderPage = (step: number): void =>
    pairPages({
      from: resolvePage(pageCount, requestedPage + step),
      to: to.requestedPage,
    });
  return (
    <>
      <IconButton
        icon="chevron-left"
        label={t('previous', { number })}
        disabled={requestedPage <= 1}
        onPress={() => stepOlderPage(-1)}
      />
      <BarCaption
        title={t(page === requestedPage ? 'paired' : 'unpaired', {
          page,
          number,
        })}
        subtitle={t('hint')}
      />
      <IconButton
        icon="chevron-right"
        label={t('next', { number })}
        disabled={requestedPage >= pageCount}
        onPress={() => stepOlderPage(1)}
      />
    </>
  );
}
