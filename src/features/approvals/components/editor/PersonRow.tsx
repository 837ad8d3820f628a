import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatEmail } from '../../../../../domain/emailDomain';
import type { ApproverCandidate } from '../../../../../domain/schemas/approvals';
import { Avatar } from '../../../../shared/ui/Avatar';
import { Row, type RowProps } from '../../../../shared/ui/Row';
import { formatPersonName } from '../../describeRequest';

interface Props extends Omit<RowProps, 'label'> {
  person: ApproverCandidate;
}

export function PersonRow({ person, ...rowProps }: Props): ReactNode {
  const { t } = useTranslation(['approvals', 'members']);
  const { name, email, role, canDecide } = person;
  const outsideText = name ? formatEmail(email) : t('editor.outside');
  const roleText = role ? t(`members:roles.${role}`) : outsideText;
  return (
    <Row
      {...rowProps}
      leading={<Avatar name={name} size={32} />}
      label={formatPersonName(person)}
      description={canDecide ? roleText : t('picker.cannotDecide')}
    />
  );
}
