import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../../../domain/schemas/members';
import { useViewer } from '../../../shared/api/viewerContext';
import { formatDate, formatMemberName } from '../../../shared/format';
import { useLimitedList } from '../../../shared/hooks/useLimitedList';
import { Avatar } from '../../../shared/ui/Avatar';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';

const GROUP_NAMES = ['team', 'reviewers', 'invited'] as const;
type GroupName = (typeof GROUP_NAMES)[number];

function getGroupName({ status, role }: Member): GroupName {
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

function MemberGroup({
  groupName,
  members,
  onSelect,
}: Props & { groupName: GroupName }): ReactNode {
  const { t } = useTranslation('members');
  const { visibleItems, moreButton } = useLimitedList(members);
  if (members.length === 0) {
    return null;
  }
  return (
    <RowGroup
      title={t(`groups.${groupName}`)}
      footnote={groupName === 'invited' ? t('invitedFootnote') : undefined}
    >
      {visibleItems.map(member => (
        <MemberRow
          key={member.id}
          member={member}
          onPress={() => onSelect(member.id)}
        />
      ))}
      {moreButton}
    </RowGroup>
  );
}

export function MemberGroups({ members, onSelect }: Props): ReactNode {
  return GROUP_NAMES.map(groupName => (
    <MemberGroup
      key={groupName}
      groupName={groupName}
      members={members.filter(member => getGroupName(member) === groupName)}
      onSelect={onSelect}
    />
  ));
}
