import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
// eslint-disable-next-line no-restricted-imports -- Only Android calls it, and without a navigator.
import { Platform, StatusBar } from 'react-native';
import { useDevice } from '../shared/device/device';
import { SystemThemeScope, useTheme } from '../shared/theme/theme';
import { EmptyState } from '../shared/ui/EmptyState';
import { Screen } from '../shared/ui/Screen';

/** Android keeps the status bar of the screen that crashed. */
function AndroidStatusBarReset(): null {
  const { scheme } = useTheme();
  useEffect(() => {
    StatusBar.setBarStyle(scheme === 'dark' ? 'light-content' : 'dark-content');
    StatusBar.setHidden(false);
  }, [scheme]);
  return null;
}

/** With no navigator mounted, the iOS status bar follows the system's scheme, so this does too. */
function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SystemThemeScope>
      {Platform.OS === 'android' && <AndroidStatusBarReset />}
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
  const { crashReporter, recoverFailedScripts } = useDevice();
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={error => crashReporter?.reportError(error)}
      onReset={recoverFailedScripts}
    >
      {children}
    </ErrorBoundary>
  );
}
