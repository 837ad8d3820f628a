import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatEmail } from '../../../../../domain/emailDomain';
import type { ApproverCandidate } from '../../../../../domain/schemas/approvals';
import { Avatar } from '../../../../shared/ui/Avatar';
import { Row, type RowProps } from '../../../../shared/ui/Row';
import { formatPersonName } from '../../describeRequest';

interface Props extends Omit<RowProps, 'label'> {
  person: ApproverCandidate;
  /** For the project's people too, since two may have one name. */
  showsAddress?: boolean;
}

export function PersonRow({
  person,
  showsAddress,
  ...rowProps
}: Props): ReactNode {
  const { t } = useTranslation(['approvals', 'members']);
  const { name, email, role, canDecide } = person;
  const details = compact([
    role && t(`members:roles.${role}`),
    name && (showsAddress || !role) && formatEmail(email),
  ]).join(' · ');
  return (
    <Row
      {...rowProps}
      leading={<Avatar name={name} size={32} />}
      label={formatPersonName(person)}
      description={
        canDecide ? details || t('editor.outside') : t('picker.cannotDecide')
      }
      maxDescriptionLines={canDecide ? 1 : undefined}
    />
  );
}
