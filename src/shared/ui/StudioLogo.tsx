import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  buildLogoPath,
  fitLogo,
  type Logo,
} from '../../../domain/schemas/studios';
import { useDevice } from '../device/device';
import { RADIUS } from '../theme/metrics';

interface Props {
  serverUrl: string;
  logo: Logo;
  size: number;
  /** Omit it where the studio's name is written nearby. */
  label?: string;
}

export function StudioLogo({ serverUrl, logo, size, label }: Props): ReactNode {
  const { CachedImage } = useDevice();
  const box = fitLogo(logo, size);
  return (
    <View
      role="img"
      aria-label={label}
      aria-hidden={!label}
      testID="studio-logo"
      style={[styles.logo, box]}
    >
      <CachedImage uri={serverUrl + buildLogoPath(logo)} resizeMode="stretch" />
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { borderRadius: RADIUS.sm, overflow: 'hidden' },
});
