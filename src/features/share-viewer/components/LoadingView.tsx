import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spinner } from '../../../shared/ui/Skeleton';

/** Transparent, so that the share page's cover stays visible behind it. */
export function LoadingView(): ReactNode {
  return (
    <View style={styles.container}>
      <Spinner />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
});
