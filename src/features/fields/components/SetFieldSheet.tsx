import { uniq } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asset, FieldPatch } from '../../../../domain/schemas/assets';
import type { FieldDefinition } from '../../../../domain/schemas/fields';
import {
  groupMenuItems,
  MenuSheet,
  type MenuItem,
} from '../../../shared/ui/MenuSheet';
import {
  useProjectFields,
  useProjectPeople,
} from '../../../sync/overviewHooks';
import { formatFieldValue } from '../formatFieldValue';
import { FieldValueEditor } from './FieldValueEditor';

interface Props {
  visible: boolean;
  projectId: string;
  assets: readonly Asset[];
  onChange: (patch: FieldPatch) => void;
  onClose: () => void;
}

function summarizeValues(
  assets: readonly Asset[],
  { id }: FieldDefinition,
): { value: Asset['custom'][string] | undefined; isMixed: boolean } {
  const values = uniq(assets.map(asset => asset.custom[id]));
  const isMixed = values.length > 1;
  return { value: isMixed ? undefined : values[0], isMixed };
}

/** Asks for a custom field, and then for the value to give all of `assets`. */
export function SetFieldSheet({
  visible,
  projectId,
  assets,
  onChange,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation('fields');
  const fields = useProjectFields(projectId);
  const people = useProjectPeople(projectId);
  const [editedFieldId, setEditedFieldId] = useState<string>();
  const [isEditing, setIsEditing] = useState(false);
  const editedField = fields.find(({ id }) => id === editedFieldId);

  const createEditItem = (field: FieldDefinition): MenuItem => {
    const { value, isMixed } = summarizeValues(assets, field);
    return {
      chevron: true,
      label: field.name,
      value: isMixed
        ? t('mixed')
        : formatFieldValue(field, value, people) || t('noValue'),
      onSelect: () => {
        setEditedFieldId(field.id);
        setIsEditing(true);
      },
    };
  };
  // The system's date pickers cannot return "no date".
  const createClearItem = ({
    id,
    name,
    type,
  }: FieldDefinition): MenuItem | false =>
    type === 'date' &&
    assets.some(asset => asset.custom[id] !== undefined) && {
      icon: 'close',
      label: t('clearValue', { name }),
      onSelect: () => onChange({ custom: { [id]: null } }),
    };

  return (
    <>
      <MenuSheet
        visible={visible}
        title={t('setField')}
        items={[
          ...fields.map(createEditItem),
          ...groupMenuItems(fields.map(createClearItem)),
        ]}
        onClose={onClose}
      />
      {editedField && (
        <FieldValueEditor
          key={editedField.id}
          {...summarizeValues(assets, editedField)}
          visible={isEditing}
          field={editedField}
          people={people}
          onChange={value => onChange({ custom: { [editedField.id]: value } })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
