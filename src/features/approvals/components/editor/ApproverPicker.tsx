import { union, unionBy, xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatEmail } from '../../../../../domain/emailDomain';
import { emailListSchema } from '../../../../../domain/emailList';
import type { ApproverCandidate } from '../../../../../domain/schemas/approvals';
import {
  matchesAllWords,
  splitSearchWords,
} from '../../../../../domain/search';
import { SPACE } from '../../../../shared/theme/metrics';
import { Button } from '../../../../shared/ui/Button';
import { Row } from '../../../../shared/ui/Row';
import { SearchField } from '../../../../shared/ui/SearchField';
import { SelectionMark } from '../../../../shared/ui/SelectionMark';
import { Sheet } from '../../../../shared/ui/Sheet';
import { VirtualList } from '../../../../shared/ui/VirtualList';
import { resolvePeople } from '../../approvalForm';
import { PersonRow } from './PersonRow';

interface Props {
  visible: boolean;
  candidates: ApproverCandidate[];
  emails: string[];
  onChange: (emails: string[]) => void;
  onClose: () => void;
}

/** Picks from the project's people and those of its links, and takes typed or pasted addresses. */
export function ApproverPicker({
  visible,
  candidates,
  emails,
  onChange,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation(['approvals', 'common']);
  const [query, setQuery] = useState('');
  const [error, setError] = useState<string | null>(null);
  const words = splitSearchWords(query);
  const matches = unionBy(
    candidates,
    resolvePeople(emails, candidates),
    ({ email }) => email,
  ).filter(({ name, email }) =>
    matchesAllWords([name ?? '', formatEmail(email)], words),
  );
  const parsedQuery = emailListSchema.safeParse(query);
  const typedEmails = parsedQuery.data ?? [];

  const changeQuery = (text: string): void => {
    setQuery(text);
    setError(null);
  };
  /** Returns false, and says why, if the text is a mistyped address. */
  const addTypedEmails = (): boolean => {
    if (!parsedQuery.success && query.includes('@')) {
      setError(parsedQuery.error.issues[0]?.message ?? null);
      return false;
    }
    if (typedEmails.length > 0) {
      onChange(union(emails, typedEmails));
      changeQuery('');
    }
    return true;
  };

  return (
    <Sheet
      visible={visible}
      title={t('picker.title')}
      layout="fill"
      footer={
        <Button
          label={t('common:done')}
          onPress={() => addTypedEmails() && onClose()}
        />
      }
      onClose={onClose}
    >
      <View style={[styles.inset, styles.search]}>
        <SearchField
          label={t('picker.search')}
          inputMode="email"
          returnKeyType="done"
          value={query}
          error={error}
          hint={
            matches.length + typedEmails.length === 0
              ? t('picker.noMatches')
              : undefined
          }
          onChangeText={changeQuery}
          onSubmitEditing={addTypedEmails}
        />
        {typedEmails[0] !== undefined && (
          <Row
            icon="add"
            color="tint"
            label={t('picker.add', {
              count: typedEmails.length,
              email: formatEmail(typedEmails[0]),
            })}
            onPress={addTypedEmails}
          />
        )}
      </View>
      <VirtualList
        key={query}
        data={matches}
        keyExtractor={person => person.email}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.inset}
        renderItem={({ item: person }) => {
          const isChosen = emails.includes(person.email);
          return (
            <PersonRow
              showsAddress
              person={person}
              role="checkbox"
              aria-checked={isChosen}
              disabled={!person.canDecide && !isChosen}
              trailing={<SelectionMark isSelected={isChosen} />}
              onPress={() => {
                onChange(xor(emails, [person.email]));
                changeQuery('');
              }}
            />
          );
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACE.md },
  search: { paddingBottom: SPACE.xs },
});
