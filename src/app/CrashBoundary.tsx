import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../shared/device/device';
import { SystemThemeScope } from '../shared/theme/theme';
import { EmptyState } from '../shared/ui/EmptyState';
import { Screen } from '../shared/ui/Screen';

/** With no navigator mounted, the iOS status bar follows the system's scheme, so this does too. */
function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SystemThemeScope>
      <Screen>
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
    </SystemThemeScope>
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
