import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../shared/theme/metrics';
import { Chip } from '../../../shared/ui/Chip';
import { TextField } from '../../../shared/ui/TextField';
import { validateRenameOptions, type RenameOptions } from '../renamePlan';

const LITERAL_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

interface Props {
  options: RenameOptions;
  tokenNames: string[];
  onChange: (change: Partial<RenameOptions>) => void;
}

export function RenameFields({
  options,
  tokenNames,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation('folders');
  if (options.mode === 'replace') {
    return (
      <View style={styles.line}>
        {(['searchText', 'replacement'] as const).map(key => (
          <View key={key} style={styles.wideField}>
            <TextField
              {...LITERAL_INPUT}
              label={t(`rename.${key}`)}
              value={options[key]}
              onChangeText={text => onChange({ [key]: text })}
            />
          </View>
        ))}
      </View>
    );
  }

  const errors = validateRenameOptions(options, tokenNames);
  return (
    <>
      <View style={styles.line}>
        <View style={styles.wideField}>
          <TextField
            {...LITERAL_INPUT}
            label={t('rename.pattern')}
            value={options.pattern}
            error={errors.pattern}
            onChangeText={pattern => onChange({ pattern })}
          />
        </View>
        <View style={styles.numberField}>
          <TextField
            selectTextOnFocus
            keyboardType="number-pad"
            label={t('rename.firstNumber')}
            value={options.firstNumber}
            error={errors.firstNumber}
            onChangeText={firstNumber => onChange({ firstNumber })}
          />
        </View>
      </View>
      <View style={styles.tokens}>
        {tokenNames.map(name => (
          <Chip
            key={name}
            icon="add"
            label={name}
            aria-label={t('rename.addToken', { name })}
            onPress={() => onChange({ pattern: `${options.pattern}{${name}}` })}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.sm },
  wideField: { flex: 1 },
  numberField: { width: 84 },
  tokens: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.xs,
    rowGap: 12,
  },
});
