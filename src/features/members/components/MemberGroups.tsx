import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../../../domain/schemas/members';
import { useViewer } from '../../../shared/api/viewerContext';
import { formatDate, formatMemberName } from '../../../shared/format';
import { Avatar } from '../../../shared/ui/Avatar';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';

const GROUP_NAMES = ['team', 'reviewers', 'invited'] as const;

function getGroupName({ status, role }: Member): (typeof GROUP_NAMES)[number] {
  if (status === 'invited') {
    return 'invited';
  }
  return role === 'reviewer' ? 'reviewers' : 'team';
}

function MemberRow({
  member,
  onPress,
}: {
  member: Member;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation('members');
  const { author } = useViewer();
  const { displayName, email, avatarUrl, role, projectIds, invitedAt } = member;
  const name = formatMemberName(member);
  const groupName = getGroupName(member);
  return (
    <Row
      chevron
      leading={<Avatar name={displayName} imageUrl={avatarUrl} size={34} />}
      label={member.userId === author.authorId ? t('you', { name }) : name}
      description={
        groupName === 'invited'
          ? t('invitedOn', { date: formatDate(invitedAt) })
          : email
      }
      maxDescriptionLines={1}
      value={
        groupName === 'reviewers'
          ? t('projectCount', { count: projectIds.length })
          : t(`roles.${role}`)
      }
      onPress={onPress}
    />
  );
}

interface Props {
  members: Member[];
  onSelect: (memberId: string) => void;
}

export function MemberGroups({ members, onSelect }: Props): ReactNode {
  const { t } = useTranslation('members');
  return GROUP_NAMES.map(groupName => {
    const groupMembers = members.filter(
      member => getGroupName(member) === groupName,
    );
    return (
      groupMembers.length > 0 && (
        <RowGroup
          key={groupName}
          title={t(`groups.${groupName}`)}
          footnote={groupName === 'invited' ? t('invitedFootnote') : undefined}
        >
          {groupMembers.map(member => (
            <MemberRow
              key={member.id}
              member={member}
              onPress={() => onSelect(member.id)}
            />
          ))}
        </RowGroup>
      )
    );
  });
}
