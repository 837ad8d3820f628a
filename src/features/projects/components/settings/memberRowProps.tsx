import { formatEmail } from '../../../../../domain/emailDomain';
import type { Member } from '../../../../../domain/schemas/members';
import { formatMemberName } from '../../../../shared/format';
import { Avatar } from '../../../../shared/ui/Avatar';
import { i18n } from '../../../../i18n';
import type { RowProps } from '../../../../shared/ui/Row';

/** What a row of project settings shows of a member. */
export function getMemberRowProps(
  member: Member,
): Pick<RowProps, 'label' | 'description' | 'maxDescriptionLines' | 'leading'> {
  return {
    label: formatMemberName(member),
    description:
      member.status === 'invited'
        ? i18n.t('projects:settings.invited')
        : formatEmail(member.email),
    maxDescriptionLines: 1,
    leading: <Avatar name={member.displayName} imageUrl={member.avatarUrl} />,
  };
}
