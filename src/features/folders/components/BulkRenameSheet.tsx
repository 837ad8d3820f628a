import { uniqBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toNameKey } from '../../../../domain/text';
import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import type { DialogProps } from '../../../shared/hooks/useDialog';
import { useLimitedList } from '../../../shared/hooks/useLimitedList';
import { Button } from '../../../shared/ui/Button';
import { Icon } from '../../../shared/ui/Icon';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Segments } from '../../../shared/ui/Segments';
import { Sheet } from '../../../shared/ui/Sheet';
import {
  BASIC_TOKENS,
  isApplicable,
  planRenames,
  validateRenameOptions,
  type PlannedRename,
  type RenameOptions,
  type RenameSource,
} from '../renamePlan';
import { RenameFields } from './RenameFields';

const MODES = ['pattern', 'replace'] as const;
const PREVIEW_DEBOUNCE_MS = 120;
const INITIAL_OPTIONS: RenameOptions = {
  mode: 'pattern',
  pattern: '{Name}_{Number}',
  firstNumber: '01',
  searchText: '',
  replacement: '',
};

interface PreviewRowProps {
  rename: PlannedRename;
  folderPath: string | undefined;
}

function PreviewRow({ rename, folderPath }: PreviewRowProps): ReactNode {
  const { t } = useTranslation('folders');
  const { name, oldName, error } = rename;
  const prefix = folderPath ? `${folderPath} · ` : '';
  if (error) {
    return (
      <Row
        label={name || oldName}
        color="rejected"
        description={prefix + t('rename.refused', { error, oldName })}
        trailing={<Icon name="error-outline" size={20} color="rejected" />}
      />
    );
  }
  return (
    <Row
      label={name}
      description={
        prefix +
        (name === oldName
          ? t('rename.unchanged')
          : t('rename.was', { oldName }))
      }
    />
  );
}

/** Answers with the renames that its preview shows. */
export function BulkRenameSheet({
  visible,
  input,
  onAnswer,
}: DialogProps<RenameSource, PlannedRename[]>): ReactNode {
  const { t } = useTranslation(['folders', 'common']);
  const [options, setOptions] = useState(INITIAL_OPTIONS);
  // While an input is invalid the preview stays, so that the sheet keeps its height.
  const [validOptions, setValidOptions] = useState(options);
  const previewedOptions = useDebouncedValue(validOptions, PREVIEW_DEBOUNCE_MS);
  const renames = planRenames(input, previewedOptions);
  const { visibleItems, moreButton } = useLimitedList(renames);
  const count = renames.filter(isApplicable).length;
  const total = renames.length;
  const tokenNames = uniqBy(
    [...BASIC_TOKENS, ...input.tokens.map(token => token.name)],
    name => toNameKey(name),
  );

  const changeOptions = (change: Partial<RenameOptions>): void => {
    const nextOptions = { ...options, ...change };
    setOptions(nextOptions);
    if (
      Object.keys(validateRenameOptions(nextOptions, tokenNames)).length === 0
    ) {
      setValidOptions(nextOptions);
    }
  };

  return (
    <Sheet
      visible={visible}
      title={t('rename.title', { count: total })}
      action={
        <Button
          variant="quiet"
          label={t('common:cancel')}
          onPress={() => onAnswer(null)}
        />
      }
      footer={
        <Button
          label={
            count === total
              ? t('common:rename')
              : t('rename.submitSome', { count, total })
          }
          disabled={count === 0 || previewedOptions !== options}
          onPress={() => onAnswer(renames)}
        />
      }
      onClose={() => onAnswer(null)}
    >
      <View style={styles.form}>
        <Segments
          label={t('rename.mode')}
          value={options.mode}
          options={MODES.map(value => ({
            value,
            label: t(`rename.modes.${value}`),
          }))}
          onChange={mode => changeOptions({ mode })}
        />
        <RenameFields
          options={options}
          tokenNames={tokenNames}
          onChange={changeOptions}
        />
        <RowGroup flat title={t('rename.preview')}>
          {visibleItems.map(rename => (
            <PreviewRow
              key={rename.id}
              rename={rename}
              folderPath={input.folderPaths?.get(rename.parentId ?? '')}
            />
          ))}
        </RowGroup>
        {moreButton}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12, paddingTop: 4 },
});
