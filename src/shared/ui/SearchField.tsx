import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { TextField, type TextFieldProps } from './TextField';

/** A field whose `label` shows as its placeholder. */
export function SearchField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      hideLabel
      placeholder={props.label}
      leading={<Icon name="search" size={20} color="inkSoft" />}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      {...props}
    />
  );
}
