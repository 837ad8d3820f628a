import { useEffect } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { WebPageProps } from '../../../src/shared/device/comments';

/** Stands in for a phone's WebView, and fails offline as that does. */
export function SampleWebPage({ url, onError }: WebPageProps) {
  useEffect(() => {
    if (!navigator.onLine) {
      onError();
    }
  }, [onError]);

  return (
    <View style={styles.page}>
      <Text>The page at {url}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, padding: 24, backgroundColor: 'white' },
});
