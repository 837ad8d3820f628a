import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatEmail } from '../../../../../domain/emailDomain';
import type { ApprovalRequest } from '../../../../../domain/schemas/approvals';
import { formatAge } from '../../../../shared/format';
import { SPACE } from '../../../../shared/theme/metrics';
import { Avatar } from '../../../../shared/ui/Avatar';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { Text } from '../../../../shared/ui/Text';
import { describeApprover } from '../../describeApprover';
import { formatPersonName } from '../../describeRequest';
import { StatusText } from '../StatusText';

export function ApproverList({
  request,
  now,
}: {
  request: ApprovalRequest;
  now: Date;
}): ReactNode {
  const { t } = useTranslation(['approvals', 'common']);
  const { approvers, versionCount, rule, requesterName, createdAt } = request;
  const facts = compact([
    approvers.length > 1 && t(`details.needs.${rule}`),
    t('details.askedBy', {
      name: requesterName ?? t('common:deletedUser'),
      age: formatAge(createdAt, 'long', now),
    }),
  ]);
  return (
    <RowGroup title={t('editor.approvers')} footnote={facts.join(' · ')}>
      {approvers.map(approver => (
        <View key={approver.email} style={styles.row}>
          <Avatar name={approver.name} size={32} />
          <View style={styles.lines}>
            <Text weight="medium" numberOfLines={2}>
              {formatPersonName(approver)}
            </Text>
            {approver.isOutside && approver.name !== null && (
              <Text size={12} color="inkSoft" numberOfLines={1}>
                {formatEmail(approver.email)}
              </Text>
            )}
            <StatusText {...describeApprover(approver, versionCount, now)} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: SPACE.sm,
  },
  lines: { flex: 1, gap: 1 },
});
