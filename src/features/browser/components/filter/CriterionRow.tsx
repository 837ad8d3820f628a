import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../../shared/ui/IconButton';
import { Row } from '../../../../shared/ui/Row';

interface EditorSheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
}

interface Props {
  label: string;
  /** The criterion in words; empty when it is not set. */
  summary: string;
  onClear: () => void;
  renderEditor: (sheetProps: EditorSheetProps) => ReactNode;
}

/** A criterion that is edited in a sheet of its own, above the Filter sheet. */
export function CriterionRow({
  label,
  summary,
  onClear,
  renderEditor,
}: Props): ReactNode {
  const { t } = useTranslation('browser');
  const [visible, setVisible] = useState(false);
  const isSet = summary !== '';
  return (
    <View style={styles.line}>
      <Row
        chevron={!isSet}
        label={label}
        color={isSet ? 'tint' : undefined}
        value={isSet ? undefined : t('filter.any')}
        description={summary}
        maxDescriptionLines={2}
        onPress={() => setVisible(true)}
        style={styles.row}
      />
      {isSet && (
        <IconButton
          icon="close"
          iconSize={20}
          color="inkSoft"
          label={t('filter.clearCriterion', { field: label })}
          onPress={onClear}
          style={styles.clearButton}
        />
      )}
      {renderEditor({
        visible,
        title: label,
        onClose: () => setVisible(false),
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  clearButton: { marginRight: -14 },
});
