import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_UNDO_OFFER_MS } from '../../../../domain/limits';
import type { DialogProps } from '../../../shared/hooks/useDialog';
import { Button } from '../../../shared/ui/Button';
import { Icon } from '../../../shared/ui/Icon';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Sheet } from '../../../shared/ui/Sheet';
import { formatNameList, type BulkReport } from '../bulkReport';

const MAX_LISTED_REASONS = 20;

interface ReportInput extends BulkReport {
  notice: string | null;
  canUndo: boolean;
}

/** The outcome of a bulk action that failed for some items. */
export function ReportSheet({
  visible,
  input,
  onAnswer,
}: DialogProps<ReportInput, 'undo'>): ReactNode {
  const { t } = useTranslation(['folders', 'common']);
  const { doneCount, totalCount, isUnconfirmed, failures, canUndo } = input;
  const [hasUndoExpired, setHasUndoExpired] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasUndoExpired(true), MAX_UNDO_OFFER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Sheet
      visible={visible}
      title={t(isUnconfirmed ? 'report.unconfirmedTitle' : 'report.title', {
        doneCount,
        totalCount,
      })}
      action={
        canUndo &&
        !hasUndoExpired && (
          <Button
            variant="plain"
            label={t('common:undo')}
            onPress={() => onAnswer('undo')}
          />
        )
      }
      footer={
        <Button
          variant="outlined"
          label={t('common:done')}
          onPress={() => onAnswer(null)}
        />
      }
      onClose={() => onAnswer(null)}
    >
      <RowGroup flat>
        {failures.slice(0, MAX_LISTED_REASONS).map(({ reason, items }) => (
          <Row
            key={reason}
            leading={<Icon name="error-outline" color="rejected" />}
            label={formatNameList(items)}
            description={reason}
          />
        ))}
        {input.notice !== null && <Row icon="link-off" label={input.notice} />}
      </RowGroup>
    </Sheet>
  );
}
