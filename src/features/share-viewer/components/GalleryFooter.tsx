import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatEmail } from '../../../../domain/emailDomain';
import { useSessionState } from '../../../shared/api/sessionContext';
import { useViewer } from '../../../shared/api/viewerContext';
import { SPACE } from '../../../shared/theme/metrics';
import { Button } from '../../../shared/ui/Button';
import { Text } from '../../../shared/ui/Text';
import { useEmailProof } from '../hooks/useEmailProof';
import { useGuestMail } from '../linkContext';
import { VisitorMenu } from './VisitorMenu';

export function GalleryFooter({
  isArchived,
}: {
  isArchived: boolean;
}): ReactNode {
  const { t } = useTranslation('shareViewer');
  const { author, watermark } = useViewer();
  const { authorName, authorIsGuest } = author;
  const { account } = useSessionState();
  const accountEmail =
    account && !authorIsGuest ? formatEmail(account.user.email) : null;
  const shownName = authorName ?? accountEmail;
  const guestMail = useGuestMail();
  const { proveEmail, sheets } = useEmailProof();
  return (
    <>
      {authorIsGuest && !guestMail && !isArchived && (
        <Button
          variant="outlined"
          icon="mail-outline"
          label={t('email.start')}
          onPress={proveEmail}
          style={styles.button}
        />
      )}
      {shownName !== null && <VisitorMenu name={shownName} />}
      {watermark?.identity && (
        <Text size={12} color="inkSoft" centered style={styles.note}>
          {t('watermark.footer', { label: watermark.identity.label })}
        </Text>
      )}
      {sheets}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', marginVertical: SPACE.xs },
  note: { marginBottom: SPACE.xs, paddingHorizontal: SPACE.md },
});
