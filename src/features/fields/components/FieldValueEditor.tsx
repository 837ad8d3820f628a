import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { listFieldOptions } from '../../../../domain/fieldOptions';
import { numberTextSchema } from '../../../../domain/numberText';
import {
  textValueSchema,
  type FieldValue,
} from '../../../../domain/schemas/assets';
import type { FieldDefinition } from '../../../../domain/schemas/fields';
import type { Person } from '../../../../domain/schemas/projects';
import { useDevice } from '../../../shared/device/device';
import { Avatar } from '../../../shared/ui/Avatar';
import { MenuSheet } from '../../../shared/ui/MenuSheet';
import { PromptSheet } from '../../../shared/ui/PromptSheet';

// The numeric keypads of iOS have no minus sign.
export const NUMBER_KEYBOARD =
  Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

interface Props {
  visible: boolean;
  field: FieldDefinition;
  value: FieldValue | undefined;
  /** The edited assets have different values. */
  isMixed?: boolean;
  people: Person[];
  /** Null clears the value. */
  onChange: (value: FieldValue | null) => void;
  onClose: () => void;
}

/** The sheet or picker that suits the field's type. */
export function FieldValueEditor({
  visible,
  field,
  value,
  isMixed = false,
  people,
  onChange,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation(['fields', 'common']);
  const { DatePicker } = useDevice();
  const title = isMixed ? t('mixedTitle', { name: field.name }) : field.name;
  const modalProps = { visible, title, onClose };
  const isEmpty = value === undefined && !isMixed;

  if (field.type === 'date') {
    return (
      <DatePicker
        {...modalProps}
        value={value === undefined ? null : String(value)}
        onSelect={onChange}
      />
    );
  }

  if (field.type === 'text' || field.type === 'number') {
    const isNumber = field.type === 'number';
    return (
      <PromptSheet<FieldValue | null>
        {...modalProps}
        label={field.name}
        submitLabel={t('common:save')}
        initialText={String(value ?? '')}
        schema={isNumber ? numberTextSchema : textValueSchema}
        inputProps={{
          hideLabel: true,
          hint: isEmpty ? undefined : t('clearHint'),
          keyboardType: isNumber ? NUMBER_KEYBOARD : 'default',
          selectTextOnFocus: isNumber,
        }}
        onSubmit={typedValue => onChange(typedValue === '' ? null : typedValue)}
      />
    );
  }

  const choices =
    field.type === 'select'
      ? listFieldOptions(field)
      : people.map(({ id, displayName, avatarUrl }) => ({
          id,
          label: displayName,
          leading: <Avatar name={displayName} imageUrl={avatarUrl} />,
        }));
  return (
    <MenuSheet
      {...modalProps}
      items={[
        {
          label: t('noValue'),
          leading: field.type === 'user' ? <Avatar name={null} /> : undefined,
          color: 'inkSoft',
          selected: isEmpty,
          onSelect: () => onChange(null),
        },
        ...choices.map(({ id, ...choice }) => ({
          ...choice,
          selected: id === value,
          onSelect: () => onChange(id),
        })),
      ]}
    />
  );
}
