import { partition, sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatEmail } from '../../../../../domain/emailDomain';
import type { ShareRecipient } from '../../../../../domain/schemas/shares';
import { i18n } from '../../../../i18n';
import { formatAge, formatAuthorName } from '../../../../shared/format';
import { useCurrentMinute } from '../../../../shared/hooks/useCurrentMinute';
import { useDialog } from '../../../../shared/hooks/useDialog';
import { useLimitedList } from '../../../../shared/hooks/useLimitedList';
import { Avatar } from '../../../../shared/ui/Avatar';
import { Row } from '../../../../shared/ui/Row';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { Text } from '../../../../shared/ui/Text';
import { getPlayedPercent } from '../../engagement';
import { EngagementSheet } from './EngagementSheet';

function describeActivity(recipient: ShareRecipient): string {
  const t = i18n.getFixedT(null, 'shares');
  const {
    viewedAt,
    viewCount,
    commentCount,
    approvedCount,
    rejectedCount,
    playedFraction,
    downloadCount,
  } = recipient;
  if (!viewedAt) {
    return t('details.notOpened');
  }
  const parts = [
    viewCount > 0 && t('viewCount', { count: viewCount }),
    playedFraction === 0 && t('engagement.notPlayed'),
    playedFraction &&
      t('engagement.played', { percent: getPlayedPercent(playedFraction) }),
    downloadCount > 0 &&
      t('engagement.downloadCount', { count: downloadCount }),
    commentCount > 0 && t('details.commentCount', { count: commentCount }),
    approvedCount > 0 && t('details.approvedCount', { count: approvedCount }),
    rejectedCount > 0 && t('details.rejectedCount', { count: rejectedCount }),
  ];
  return parts.filter(Boolean).join(' · ');
}

function formatRecipientName(person: ShareRecipient): string {
  return !person.authorName && person.email
    ? formatEmail(person.email)
    : formatAuthorName(person);
}

export function RecipientList({
  shareId,
  recipients,
}: {
  shareId: string;
  recipients: ShareRecipient[];
}): ReactNode {
  const { t } = useTranslation('shares');
  const now = useCurrentMinute();
  const [unnamedGuests, people] = partition(
    recipients,
    ({ authorIsGuest, authorName }) => authorIsGuest && authorName === null,
  );
  const { visibleItems, moreButton } = useLimitedList(people);
  const guestViewedAt = unnamedGuests[0]?.viewedAt;
  const guestsLabel = t('details.unnamedGuests', {
    count: unnamedGuests.length,
  });
  const engagementDialog = useDialog(EngagementSheet);
  const showEngagement = (name: string, authorId: string | null): void => {
    engagementDialog.open({ shareId, name, authorId: authorId ?? undefined });
  };
  return (
    <>
      <RowGroup title={t('details.people')}>
        {recipients.length === 0 && (
          <Row color="inkSoft" label={t('details.nobody')} />
        )}
        {visibleItems.map(person => (
          <Row
            key={person.authorId ?? person.email}
            leading={<Avatar name={person.authorName} size={32} />}
            chevron={person.authorId !== null}
            onPress={
              person.authorId
                ? () =>
                    showEngagement(formatRecipientName(person), person.authorId)
                : undefined
            }
            label={formatRecipientName(person)}
            description={
              person.authorName && person.email
                ? formatEmail(person.email)
                : undefined
            }
            maxDescriptionLines={1}
            footer={
              <Text size={12} color="inkSoft">
                {describeActivity(person)}
              </Text>
            }
            value={
              person.viewedAt
                ? formatAge(person.viewedAt, 'short', now)
                : undefined
            }
          />
        ))}
        {moreButton}
        {guestViewedAt ? (
          <Row
            leading={<Avatar name={null} size={32} />}
            chevron
            onPress={() => showEngagement(guestsLabel, null)}
            label={guestsLabel}
            description={t('viewCount', {
              count: sumBy(unnamedGuests, guest => guest.viewCount),
            })}
            value={formatAge(guestViewedAt, 'short', now)}
          />
        ) : null}
      </RowGroup>
      {engagementDialog.element}
    </>
  );
}
