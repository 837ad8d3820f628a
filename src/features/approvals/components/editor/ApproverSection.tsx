import { without } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ApproverCandidate } from '../../../../../domain/schemas/approvals';
import { IconButton } from '../../../../shared/ui/IconButton';
import { Row } from '../../../../shared/ui/Row';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { describeAudience, resolvePeople } from '../../approvalForm';
import { formatPersonName } from '../../describeRequest';
import { ApproverPicker } from './ApproverPicker';
import { PersonRow } from './PersonRow';

interface Props {
  candidates: ApproverCandidate[];
  emails: string[];
  onChange: (emails: string[]) => void;
}

export function ApproverSection(props: Props): ReactNode {
  const { t } = useTranslation('approvals', { keyPrefix: 'editor' });
  const { candidates, emails, onChange } = props;
  const [isPicking, setIsPicking] = useState(false);
  const people = resolvePeople(emails, candidates);
  return (
    <>
      <RowGroup title={t('approvers')} footnote={describeAudience(people)}>
        {people.map(person => (
          <PersonRow
            key={person.email}
            person={person}
            trailing={
              <IconButton
                icon="close"
                iconSize={18}
                color="inkSoft"
                label={t('removeApprover', { name: formatPersonName(person) })}
                onPress={() => onChange(without(emails, person.email))}
                style={styles.remove}
              />
            }
          />
        ))}
        <Row
          icon="add"
          color="tint"
          label={t('addApprover')}
          onPress={() => setIsPicking(true)}
        />
      </RowGroup>
      <ApproverPicker
        {...props}
        visible={isPicking}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ remove: { marginRight: -12 } });
