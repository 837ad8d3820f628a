import { format } from 'date-fns/format';
import { isPast } from 'date-fns/isPast';
import { isThisYear } from 'date-fns/isThisYear';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { APPROVAL_RULES } from '../../../../../domain/schemas/assets';
import { DeadlineRow } from '../../../../shared/ui/DeadlineRow';
import { MenuSheet } from '../../../../shared/ui/MenuSheet';
import { Row } from '../../../../shared/ui/Row';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { ToggleRow } from '../../../../shared/ui/Toggle';
import type { ApprovalFormControl } from '../../approvalForm';

function formatDueDay(dueAt: string): string {
  return format(dueAt, isThisYear(dueAt) ? 'EEEE d MMMM' : 'd MMMM yyyy');
}

interface Props {
  control: ApprovalFormControl;
  showsWatermark: boolean;
}

export function RequestSection({ control, showsWatermark }: Props): ReactNode {
  const { t } = useTranslation('approvals');
  const { field: rule } = useController({ control, name: 'rule' });
  const { field: dueAt } = useController({ control, name: 'dueAt' });
  const { field: watermark } = useController({ control, name: 'watermark' });
  const [isChoosingRule, setIsChoosingRule] = useState(false);
  return (
    <>
      <RowGroup
        title={t('editor.request')}
        footnote={
          dueAt.value && isPast(dueAt.value)
            ? t('editor.pastDueDate')
            : undefined
        }
      >
        <Row
          chevron
          label={t('editor.rule')}
          value={t(`rules.${rule.value}`)}
          onPress={() => setIsChoosingRule(true)}
        />
        <DeadlineRow
          label={t('editor.due')}
          value={
            dueAt.value ? formatDueDay(dueAt.value) : t('editor.noDueDate')
          }
          deadline={dueAt.value}
          clearLabel={t('editor.clearDueDate')}
          onChange={dueAt.onChange}
        />
        {showsWatermark && (
          <ToggleRow
            label={t('editor.watermark')}
            description={t('editor.watermarkHint')}
            checked={watermark.value}
            onChange={watermark.onChange}
          />
        )}
      </RowGroup>
      <MenuSheet
        visible={isChoosingRule}
        title={t('editor.rule')}
        items={APPROVAL_RULES.map(value => ({
          label: t(`rules.${value}`),
          description: t(`editor.ruleHints.${value}`),
          selected: value === rule.value,
          onSelect: () => rule.onChange(value),
        }))}
        onClose={() => setIsChoosingRule(false)}
      />
    </>
  );
}
