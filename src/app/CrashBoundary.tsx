import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { useDevice } from '../shared/device/device';
import { EmptyState } from '../shared/ui/EmptyState';
import { Screen } from '../shared/ui/Screen';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      {/* Outside `ThemeScope`, the theme is dark. */}
      <StatusBar barStyle="light-content" />
      <EmptyState
        icon="error-outline"
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
        action={{
          label: t('retry'),
          icon: 'refresh',
          onPress: resetErrorBoundary,
        }}
      />
    </Screen>
  );
}

export function CrashBoundary({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { crashReporter } = useDevice();
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={error => crashReporter?.reportError(error)}
    >
      {children}
    </ErrorBoundary>
  );
}
