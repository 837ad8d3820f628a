import { xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DialogProps } from '../../../shared/hooks/useDialog';
import { useLimitedList } from '../../../shared/hooks/useLimitedList';
import { SPACE } from '../../../shared/theme/metrics';
import { Button } from '../../../shared/ui/Button';
import { CheckboxRow } from '../../../shared/ui/CheckboxRow';
import { Row } from '../../../shared/ui/Row';
import { Sheet } from '../../../shared/ui/Sheet';
import { Text } from '../../../shared/ui/Text';
import type { VersionMatch } from '../versionNames';
import { VersionThumbnail } from './VersionThumbnail';

interface NameConflict extends VersionMatch {
  /** Where the file is in a dropped folder, whose cards repeat names. */
  folderPath?: string;
}

/** The answer holds the matches whose files become versions. */
export function NameConflictSheet({
  visible,
  input: matches,
  onAnswer,
}: DialogProps<NameConflict[], VersionMatch[]>): ReactNode {
  const { t } = useTranslation(['versions', 'common']);
  const [chosenMatches, setChosenMatches] = useState(matches);
  const { visibleItems, moreButton } = useLimitedList(matches);
  const hasSameNames = matches.every(match => match.isSameName);

  const renderMatch = (match: NameConflict): ReactNode => {
    const { file, asset, isSameName, folderPath } = match;
    const detail = t(isSameName ? 'conflict.current' : 'conflict.follows', {
      name: asset.name,
      number: asset.versionNumber,
    });
    const rowProps = {
      leading: <VersionThumbnail version={asset} />,
      label: isSameName ? asset.name : file.name,
      description: folderPath ? `${folderPath} · ${detail}` : detail,
    };
    return matches.length === 1 ? (
      <Row key={file.id} {...rowProps} />
    ) : (
      <CheckboxRow
        key={file.id}
        {...rowProps}
        checked={chosenMatches.includes(match)}
        onPress={() => setChosenMatches(xor(chosenMatches, [match]))}
      />
    );
  };

  return (
    <Sheet
      visible={visible}
      title={t(hasSameNames ? 'conflict.title' : 'conflict.similarTitle', {
        count: matches.length,
      })}
      onClose={() => onAnswer(null)}
      footer={
        <View style={styles.buttons}>
          <Button
            variant="outlined"
            label={t('conflict.keepBoth')}
            onPress={() => onAnswer([])}
            style={styles.button}
          />
          <Button
            label={t('conflict.newVersion')}
            disabled={chosenMatches.length === 0}
            onPress={() => onAnswer(chosenMatches)}
            style={styles.button}
          />
        </View>
      }
      action={
        <Button
          variant="quiet"
          label={t('common:cancel')}
          onPress={() => onAnswer(null)}
        />
      }
    >
      <View style={styles.content}>
        <Text color="inkSoft" style={styles.message}>
          {t('conflict.message')}
        </Text>
        {visibleItems.map(renderMatch)}
        {moreButton}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.xs },
  message: { marginBottom: SPACE.xs },
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  button: { flex: 1 },
});
