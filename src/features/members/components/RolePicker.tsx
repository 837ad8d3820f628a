import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  WORKSPACE_ROLES,
  type WorkspaceRole,
} from '../../../../domain/schemas/projects';
import { SPACE } from '../../../shared/theme/metrics';
import { SectionTitle } from '../../../shared/ui/RowGroup';
import { Segments } from '../../../shared/ui/Segments';
import { Text } from '../../../shared/ui/Text';

interface Props {
  value: WorkspaceRole;
  onChange: (role: WorkspaceRole) => void;
}

export function RolePicker({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation('members');
  const options = WORKSPACE_ROLES.map(role => ({
    value: role,
    label: t(`roles.${role}`),
  }));
  return (
    <View style={styles.picker}>
      <SectionTitle>{t('role')}</SectionTitle>
      <Segments
        label={t('role')}
        options={options}
        value={value}
        onChange={onChange}
      />
      <Text size={12} color="inkSoft">
        {t(`roleDescriptions.${value}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACE.xs },
});
