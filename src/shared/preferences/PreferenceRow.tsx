import type { ReactNode } from 'react';
import type { RowProps } from '../ui/Row';
import { ToggleRow } from '../ui/Toggle';
import { usePreference, type Preference } from './preferenceStore';

interface Props extends Pick<RowProps, 'label' | 'description' | 'icon'> {
  preference: Preference<boolean>;
}

/** A switch for one of the device's preferences. */
export function PreferenceRow({ preference, ...rowProps }: Props): ReactNode {
  const [isOn, setIsOn] = usePreference(preference);
  return <ToggleRow {...rowProps} checked={isOn} onChange={setIsOn} />;
}
