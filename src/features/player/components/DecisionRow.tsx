import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asset } from '../../../../domain/schemas/assets';
import { findVersion } from '../../../../domain/versions';
import { useViewer } from '../../../shared/api/viewerContext';
import { formatAge } from '../../../shared/format';
import { useCurrentMinute } from '../../../shared/hooks/useCurrentMinute';
import { Button } from '../../../shared/ui/Button';
import { Icon } from '../../../shared/ui/Icon';
import { Row } from '../../../shared/ui/Row';
import { VERDICT_STYLES } from '../../../shared/ui/verdictStyles';
import type { DecisionView } from '../../../sync/assetOverlay';
import { describeDecision } from '../decisions';

const ENDED_STYLE = { icon: 'history', color: 'inkSoft' } as const;

export interface DecisionAction {
  label: string;
  onPress: () => void;
}

interface Props {
  asset: Asset;
  decision: DecisionView;
  action: DecisionAction | null;
}

export function DecisionRow({ asset, decision, action }: Props): ReactNode {
  const { t } = useTranslation(['player', 'common']);
  const { author } = useViewer();
  const now = useCurrentMinute();
  const { status, state, isPending, setAsideByName } = decision;
  const isStanding = state === 'standing';
  const { icon, color } = isStanding ? VERDICT_STYLES[status] : ENDED_STYLE;
  const version = findVersion(asset, decision.versionId);

  const occasion = compact([
    version && t('decisions.version', { number: version.versionNumber }),
    formatAge(decision.createdAt, 'long', now),
    isPending && t('decisions.pending'),
  ]).join(' · ');
  const ending =
    !isStanding &&
    t(`decisions.endings.${state}`, {
      name: setAsideByName ?? t('common:deletedUser'),
      age: formatAge(decision.updatedAt, 'long', now),
    });
  return (
    <Row
      leading={<Icon name={icon} color={color} />}
      label={describeDecision(decision, author.authorId)}
      color={isStanding ? undefined : 'inkSoft'}
      description={compact([occasion, ending]).join('\n')}
      trailing={action && <Button compact variant="outlined" {...action} />}
    />
  );
}
