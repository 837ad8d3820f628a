import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Decision } from '../../../../domain/schemas/assets';
import { MenuSheet } from '../../../shared/ui/MenuSheet';
import { useCompare } from '../../compare/compareContext';
import { useReviewActions } from './useReviewActions';

type DecisionStatus = Decision['status'];

const ALTERNATIVES = {
  approved: {
    status: 'rejected',
    icon: 'edit-outline',
    label: 'requestChanges',
  },
  rejected: { status: 'approved', icon: 'check', label: 'approve' },
} as const;

interface DecisionButtons {
  ownDecision: DecisionStatus | undefined;
  /** Gives the decision or, if it already stands, opens `menu`. Undefined when the viewer may not decide. */
  pressDecision: ((status: DecisionStatus) => void) | undefined;
  /** While two versions are on screen, it names the one that is decided on. */
  approveLabel: string;
  /** Offers to change or withdraw the viewer's decision. */
  menu: ReactNode;
}

export function useDecisionButtons(isSuspended: boolean): DecisionButtons {
  const { t } = useTranslation('player');
  const { ownDecision, setStatus, withdrawDecision } = useReviewActions();
  const [isOpen, setIsOpen] = useState(false);
  // Outlives the decision, while the menu slides out.
  const [menuStatus, setMenuStatus] = useState<DecisionStatus>('approved');
  const alternative = ALTERNATIVES[menuStatus];

  const compare = useCompare();
  const approveKey = ownDecision === 'approved' ? 'approved' : 'approve';
  const approveLabel = compare
    ? t(`review.withVersion.${approveKey}`, {
        number: compare.playbacks[compare.activeSide].version.versionNumber,
      })
    : t(`review.${approveKey}`);

  const pressDecision = (status: DecisionStatus): void => {
    if (isSuspended) {
      return;
    }
    if (status === ownDecision) {
      setMenuStatus(status);
      setIsOpen(true);
    } else {
      setStatus?.(status);
    }
  };

  const menu = setStatus && withdrawDecision && (
    <MenuSheet
      visible={isOpen}
      title={t(`decisions.${menuStatus}`, { name: t('decisions.you') })}
      items={[
        {
          icon: alternative.icon,
          label: t(`review.${alternative.label}`),
          onSelect: () => setStatus(alternative.status),
        },
        {
          icon: 'undo',
          label: t(`review.withdraw.${menuStatus}`),
          onSelect: withdrawDecision,
        },
      ]}
      onClose={() => setIsOpen(false)}
    />
  );
  return {
    ownDecision,
    pressDecision: setStatus && pressDecision,
    approveLabel,
    menu,
  };
}
