import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useViewer } from '../../../shared/api/viewerContext';
import { useDialog } from '../../../shared/hooks/useDialog';
import { MIN_TOUCH_SIZE, SPACE } from '../../../shared/theme/metrics';
import { Icon } from '../../../shared/ui/Icon';
import { MenuSheet, type MenuItem } from '../../../shared/ui/MenuSheet';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import { useLink } from '../linkContext';
import { GuestNameSheet } from './GuestNameSheet';
import { GuestSignOutSheet } from './GuestSignOutSheet';

/** Says who is reviewing, and lets them change their name or sign out. */
export function VisitorMenu({ name }: { name: string }): ReactNode {
  const { t } = useTranslation(['shareViewer', 'account']);
  const { session, onOpenAccount } = useLink();
  const { author } = useViewer();
  const nameDialog = useDialog(GuestNameSheet);
  const [openSheet, setOpenSheet] = useState<'menu' | 'signOut' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const changeName = async (): Promise<void> => {
    const newName = await nameDialog.open(name);
    if (newName) {
      await session.setGuestName(newName);
      await session.refreshVisit();
    }
  };
  const guestItems: MenuItem[] = [
    {
      label: t('identity.changeName'),
      icon: 'edit-outline',
      onSelect: changeName,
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
          {t('gallery.reviewingAs', { name })}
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
