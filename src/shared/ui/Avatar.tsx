import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useDevice } from '../device/device';
import {
  AVATAR_COLORS,
  MEDIA_COLORS,
  NAMELESS_AVATAR_COLOR,
} from '../theme/palette';
import { Icon } from './Icon';

interface Props {
  /** Null for a deleted account. */
  name: string | null;
  imageUrl?: string | null;
  size?: number;
}

function getInitials(name: string): string {
  const [firstWord = [], ...otherWords] = name
    .split(/\s+/)
    .map((word): string[] => word.match(/[\p{L}\p{N}]/gu) ?? [])
    .filter(word => word.length > 0);
  const lastWord = otherWords.at(-1);
  const letters = lastWord
    ? [firstWord[0], lastWord[0]]
    : firstWord.slice(0, 2);
  return letters.join('').toUpperCase();
}

export function getAvatarColor(name: string | null): string | undefined {
  if (!name) {
    return NAMELESS_AVATAR_COLOR;
  }
  const checksum = Array.from(name).reduce(
    (sum, letter) => sum + letter.charCodeAt(0),
    0,
  );
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

export function Avatar({ name, imageUrl, size = 28 }: Props): ReactNode {
  const { CachedImage } = useDevice();
  const initials = getInitials(name ?? '');
  const shape = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: getAvatarColor(name),
  };
  return (
    <View aria-hidden style={[styles.avatar, shape]}>
      {initials ? (
        <Text
          allowFontScaling={false}
          style={[styles.initials, { fontSize: size * 0.4 }]}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.6} fill={MEDIA_COLORS.onOverlay} />
      )}
      {imageUrl ? <CachedImage uri={imageUrl} resizeMode="cover" /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  initials: { color: MEDIA_COLORS.onOverlay, fontWeight: '700' },
});
