import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../shared/theme/metrics';
import { Logo } from '../../../shared/ui/Logo';
import { Screen } from '../../../shared/ui/Screen';
import { ScrollBody } from '../../../shared/ui/ScrollBody';
import { Text } from '../../../shared/ui/Text';

interface Props {
  /** Replaces the app's logo. */
  logo?: ReactNode;
  title: string;
  message: string;
  children: ReactNode;
}

/** The layout of every sign-in step. Browsers' password managers rely on its form role. */
export function AuthPage({ logo, title, message, children }: Props): ReactNode {
  return (
    <Screen>
      <ScrollBody contentContainerStyle={styles.body}>
        {logo ?? <Logo size={56} />}
        <View style={styles.introduction}>
          <Text role="heading" size={28} weight="bold">
            {title}
          </Text>
          <Text size={15} color="inkSoft">
            {message}
          </Text>
        </View>
        <View role="form" style={styles.form}>
          {children}
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {
    maxWidth: 420,
    padding: SPACE.lg,
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  introduction: { gap: SPACE.sm, marginBottom: SPACE.md },
  form: { gap: 12 },
});
