import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatEmail } from '../../../../domain/emailDomain';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useViewer } from '../../../shared/api/viewerContext';
import { useDialog } from '../../../shared/hooks/useDialog';
import { MIN_TOUCH_SIZE, SPACE } from '../../../shared/theme/metrics';
import { Icon } from '../../../shared/ui/Icon';
import { MenuSheet, type MenuItem } from '../../../shared/ui/MenuSheet';
import { Text } from '../../../shared/ui/Text';
import { useShowToast } from '../../../shared/ui/Toast';
import { Touchable } from '../../../shared/ui/Touchable';
import { useGuestMail, useLink } from '../linkContext';
import { GuestNameSheet } from './GuestNameSheet';
import { GuestSignOutSheet } from './GuestSignOutSheet';

/** Says who is reviewing, and lets them change their name, stop their mail or sign out. */
export function VisitorMenu({
  name,
  isSending,
}: {
  name: string;
  isSending?: boolean;
}): ReactNode {
  const { t } = useTranslation(['shareViewer', 'account']);
  const { session, onOpenAccount } = useLink();
  const { author } = useViewer();
  const guestMail = useGuestMail();
  const showToast = useShowToast();
  const nameDialog = useDialog(GuestNameSheet);
  const [openSheet, setOpenSheet] = useState<'menu' | 'signOut' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const changeName = async (): Promise<void> => {
    const answer = await nameDialog.open({ currentName: name });
    if (answer && answer !== 'useEmail') {
      try {
        await session.setGuestName(answer.name);
        await session.refreshVisit();
      } catch (error) {
        showToast({ message: getErrorMessage(error) });
      }
    }
  };
  const setMailEnabled = async (isEnabled: boolean): Promise<void> => {
    try {
      await session.setMailEnabled(isEnabled);
      showToast({ message: t(isEnabled ? 'email.started' : 'email.stopped') });
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
    }
  };
  const guestItems: (MenuItem | undefined)[] = [
    {
      label: t('identity.changeName'),
      icon: 'edit-outline',
      onSelect: changeName,
    },
    guestMail && {
      label: t(guestMail.isEnabled ? 'email.stop' : 'email.start'),
      description: formatEmail(guestMail.email),
      icon: guestMail.isEnabled ? 'notifications-off-outline' : 'mail-outline',
      onSelect: () => setMailEnabled(!guestMail.isEnabled),
    },
    {
      label: t('account:signOut.here'),
      icon: 'logout',
      onSelect: () => setOpenSheet('signOut'),
    },
  ];
  const accountItem: MenuItem = {
    label: t('identity.account'),
    description: t('identity.accountDescription'),
    icon: 'account-circle-outline',
    onSelect: onOpenAccount,
  };

  return (
    <>
      <Touchable onPress={() => setOpenSheet('menu')} style={styles.button}>
        <Text
          size={13}
          weight="semibold"
          color="tint"
          numberOfLines={1}
          style={styles.label}
        >
          {t(isSending ? 'uploads.sendingAs' : 'gallery.reviewingAs', { name })}
        </Text>
        <Icon name="keyboard-arrow-down" size={18} color="tint" />
      </Touchable>
      <MenuSheet
        visible={openSheet === 'menu'}
        title={name}
        items={author.authorIsGuest ? guestItems : [accountItem]}
        onClose={closeSheet}
      />
      {nameDialog.element}
      <GuestSignOutSheet
        visible={openSheet === 'signOut'}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACE.md,
  },
  label: { flexShrink: 1 },
});
