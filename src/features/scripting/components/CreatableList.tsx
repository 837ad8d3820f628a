import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { ScrollBody } from '../../../shared/ui/ScrollBody';

interface Props {
  kind: 'keys' | 'webhooks';
  rows: ReactNode[];
  footnote?: string;
  onCreate: () => void;
}

/** A list under its "New" row, or an empty state with that action. */
export function CreatableList({
  kind,
  rows,
  footnote,
  onCreate,
}: Props): ReactNode {
  const { t } = useTranslation('scripting');
  const action = {
    icon: 'add',
    label: t(`${kind}.add`),
    onPress: onCreate,
  } as const;
  return rows.length === 0 ? (
    <EmptyState
      icon={kind === 'keys' ? 'code' : 'webhook'}
      title={t(`${kind}.emptyTitle`)}
      message={t(`${kind}.emptyMessage`)}
      action={action}
    />
  ) : (
    <ScrollBody>
      <RowGroup>
        <Row {...action} color="tint" />
      </RowGroup>
      <RowGroup footnote={footnote}>{rows}</RowGroup>
    </ScrollBody>
  );
}
