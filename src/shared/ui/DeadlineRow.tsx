import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { toDeadline, toDeadlineDate } from '../deadlines';
import { useDevice } from '../device/device';
import { IconButton } from './IconButton';
import { Row, type RowProps } from './Row';

interface Props extends Pick<RowProps, 'icon' | 'label' | 'value'> {
  deadline: string | null;
  clearLabel: string;
  /** Receives the end of the chosen day. */
  onChange: (deadline: string | null) => void;
}

/** An optional date, with its picker and a button that clears it. */
export function DeadlineRow({
  deadline,
  clearLabel,
  onChange,
  ...rowProps
}: Props): ReactNode {
  const { DatePicker } = useDevice();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <View style={styles.container}>
      <Row
        {...rowProps}
        chevron={deadline === null}
        onPress={() => setIsPicking(true)}
        style={styles.row}
      />
      {deadline !== null && (
        <IconButton
          icon="close"
          iconSize={18}
          color="inkSoft"
          label={clearLabel}
          onPress={() => onChange(null)}
          style={styles.clear}
        />
      )}
      <DatePicker
        visible={isPicking}
        title={rowProps.label}
        value={toDeadlineDate(deadline)}
        onSelect={date => onChange(toDeadline(date))}
        onClose={() => setIsPicking(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  clear: { marginRight: -12 },
});
