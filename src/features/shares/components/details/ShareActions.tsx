import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Share } from '../../../../../domain/schemas/shares';
import { useApi } from '../../../../shared/api/viewerContext';
import { toDeadline, toDeadlineDate } from '../../../../shared/deadlines';
import { useDevice } from '../../../../shared/device/device';
import { formatDate } from '../../../../shared/format';
import { ConfirmSheet } from '../../../../shared/ui/ConfirmSheet';
import { MenuSheet, type MenuItem } from '../../../../shared/ui/MenuSheet';
import { Row } from '../../../../shared/ui/Row';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { revokeShare } from '../../api/sharesApi';
import { extendExpiry } from '../../expiry';
import { useOpenShareLink } from '../../../../shared/navigation/useOpenShareLink';
import { useRefreshShares } from '../../hooks/useShareQueries';
import { useUpdateShare } from '../../hooks/useUpdateShare';

const EXTENSION_DAY_COUNTS = [1, 7, 30];

export function ShareActions({ share }: { share: Share }): ReactNode {
  const { t } = useTranslation('shares', { keyPrefix: 'details' });
  const openShareLink = useOpenShareLink();
  const api = useApi();
  const { DatePicker } = useDevice();
  const refreshShares = useRefreshShares();
  const [openSheet, setOpenSheet] = useState<
    'extend' | 'date' | 'revoke' | null
  >(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { mutate: saveChange, isPending } = useUpdateShare(share.id);
  const saveExpiry = (expiresAt: string | null): void =>
    saveChange({ expiresAt });

  const listExtensions = (currentExpiry: string): MenuItem[] =>
    EXTENSION_DAY_COUNTS.map(count => {
      const expiresAt = extendExpiry(currentExpiry, count);
      return {
        icon: 'schedule-outline',
        label: t('extendByDays', { count }),
        description: t('until', { date: formatDate(expiresAt) }),
        onSelect: () => saveExpiry(expiresAt),
      };
    });

  return (
    <>
      <RowGroup>
        {share.state === 'live' && share.visibility === 'public' && (
          <Row
            chevron
            icon="visibility-outline"
            label={t('open')}
            onPress={() => openShareLink(share)}
          />
        )}
        {share.expiresAt !== null && (
          <Row
            chevron
            icon="calendar-today-outline"
            label={t('extend')}
            disabled={isPending}
            onPress={() => setOpenSheet('extend')}
          />
        )}
        <Row
          icon="link-off"
          color="rejected"
          label={t('revoke')}
          onPress={() => setOpenSheet('revoke')}
        />
      </RowGroup>
      <MenuSheet
        visible={openSheet === 'extend'}
        title={t('extendTitle')}
        items={[
          ...(share.expiresAt ? listExtensions(share.expiresAt) : []),
          {
            icon: 'calendar-today-outline',
            startsGroup: true,
            label: t('chooseDate'),
            onSelect: () => setOpenSheet('date'),
          },
          {
            icon: 'link',
            label: t('noExpiry'),
            onSelect: () => saveExpiry(null),
          },
        ]}
        onClose={closeSheet}
      />
      <DatePicker
        visible={openSheet === 'date'}
        title={t('extendTitle')}
        value={toDeadlineDate(share.expiresAt)}
        onSelect={date => saveExpiry(toDeadline(date))}
        onClose={closeSheet}
      />
      <ConfirmSheet
        destructive
        visible={openSheet === 'revoke'}
        title={t('revokeTitle')}
        message={t('revokeMessage')}
        confirmLabel={t('revoke')}
        onConfirm={() => revokeShare(api, share.id).then(refreshShares)}
        onClose={closeSheet}
      />
    </>
  );
}
