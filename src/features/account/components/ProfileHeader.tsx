import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { formatEmail } from '../../../../domain/emailDomain';
import type { User } from '../../../../domain/schemas/auth';
import { SPACE } from '../../../shared/theme/metrics';
import { MEDIA_COLORS } from '../../../shared/theme/palette';
import { defineStyles } from '../../../shared/theme/theme';
import { Avatar } from '../../../shared/ui/Avatar';
import { Icon } from '../../../shared/ui/Icon';
import { InlineError } from '../../../shared/ui/InlineError';
import { MenuSheet } from '../../../shared/ui/MenuSheet';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import { useAvatarActions } from '../hooks/useAvatarActions';
import { useProfile } from '../hooks/useProfile';

const AVATAR_SIZE = 64;

export function ProfileHeader({ user }: { user: User }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('account', { keyPrefix: 'photo' });
  const { isBusy, errorMessage, pickPhoto, removePhoto } =
    useAvatarActions(useProfile());
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <View style={styles.header}>
      <View>
        <Avatar
          name={user.displayName}
          imageUrl={user.avatarUrl}
          size={AVATAR_SIZE}
        />
        {isBusy && (
          <ActivityIndicator
            aria-label={t('processing')}
            color={MEDIA_COLORS.onOverlay}
            style={[StyleSheet.absoluteFill, styles.spinner]}
          />
        )}
        <Touchable
          aria-label={t('change')}
          onPress={() => setIsMenuOpen(true)}
          style={StyleSheet.absoluteFill}
        >
          <View style={styles.cameraBadge}>
            <Icon name="photo-camera-outline" size={14} />
          </View>
        </Touchable>
      </View>
      <View style={styles.identity}>
        <Text size={24} weight="bold" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text color="inkSoft" selectable>
          {formatEmail(user.email)}
        </Text>
        <InlineError message={errorMessage} />
      </View>
      <MenuSheet
        visible={isMenuOpen}
        title={t('title')}
        items={[
          {
            label: t('choose'),
            icon: 'image-outline',
            onSelect: () => pickPhoto('library'),
          },
          {
            label: t('take'),
            icon: 'photo-camera-outline',
            onSelect: () => pickPhoto('photoCamera'),
          },
          (user.avatarUrl !== null || isBusy) && {
            label: t('remove'),
            icon: 'delete-outline',
            color: 'rejected',
            onSelect: removePhoto,
          },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  identity: { flex: 1 },
  spinner: {
    borderRadius: AVATAR_SIZE / 2,
    backgroundColor: MEDIA_COLORS.overlay,
  },
  cameraBadge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
}));
