import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../../shared/ui/MenuSheet';
import { CriterionRow } from './CriterionRow';

export interface Choice<Id> {
  id: Id;
  label: string;
}

interface Props<Id> {
  label: string;
  choices: Choice<Id>[];
  chosenIds: Id[];
  /** For a chosen id that is no longer among `choices`. */
  missingLabel?: string;
  onChange: (ids: Id[]) => void;
}

/** Any number of a list's values. */
export function ChoiceCriterion<Id>({
  label,
  choices,
  chosenIds,
  missingLabel,
  onChange,
}: Props<Id>): ReactNode {
  const { t } = useTranslation();
  const missingChoices = chosenIds
    .filter(id => !choices.some(choice => choice.id === id))
    .map(id => ({ id, label: missingLabel ?? t('deletedUser') }));
  const items = [...choices, ...missingChoices].map(choice => ({
    label: choice.label,
    selected: chosenIds.includes(choice.id),
    onSelect: () => onChange(xor(chosenIds, [choice.id])),
  }));
  return (
    <CriterionRow
      label={label}
      summary={items
        .flatMap(item => (item.selected ? item.label : []))
        .join(', ')}
      onClear={() => onChange([])}
      renderEditor={sheetProps => (
        <MenuSheet {...sheetProps} multiple items={items} />
      )}
    />
  );
}
