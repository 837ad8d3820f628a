import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LiveShareSummary } from '../../../domain/schemas/members';
import { SPACE } from '../theme/metrics';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';

const CHOICES = ['revoke', 'keep'] as const;
export type LiveShareChoice = (typeof CHOICES)[number];

interface Props {
  summary: LiveShareSummary;
  value: LiveShareChoice | null;
  onChange: (choice: LiveShareChoice) => void;
}

export function LiveShareQuestion({
  summary: { count, titles },
  value,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation('members', { keyPrefix: 'liveShares' });
  const question = t('question', { count });
  const titleList = titles.map(title => t('quotedTitle', { title })).join(', ');
  const unlistedCount = count - titles.length;
  return (
    <View role="radiogroup" aria-label={question} style={styles.question}>
      <Text weight="semibold">{question}</Text>
      <Text size={13} color="inkSoft">
        {unlistedCount > 0
          ? t('moreTitles', { titleList, unlistedCount })
          : titleList}
      </Text>
      <RowGroup>
        {CHOICES.map(choice => (
          <Row
            key={choice}
            role="radio"
            aria-checked={choice === value}
            label={t(choice, { count })}
            description={t(`${choice}Description`)}
            leading={
              choice === value ? (
                <Icon name="check-circle" color="tint" />
              ) : (
                <Icon name="radio-button-unchecked" color="inkSoft" />
              )
            }
            onPress={() => onChange(choice)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACE.xs, marginBottom: SPACE.xs },
});
