import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { i18n } from '../i18n';
import { createQueryClient } from '../shared/api/createQueryClient';
import { SessionContext } from '../shared/api/sessionContext';
import { SessionManager } from '../shared/api/sessionManager';
import { DeviceContext, useDevice, type Device } from '../shared/device/device';
import {
  PreferenceContext,
  PreferenceStore,
} from '../shared/preferences/preferenceStore';
import { ThemeScope } from '../shared/theme/theme';
import { DoubleTapGuard } from '../shared/ui/DoubleTapGuard';
import { ToastProvider } from '../shared/ui/Toast';
import { CrashBoundary } from './CrashBoundary';

function StoredStateProvider({ children }: { children: ReactNode }): ReactNode {
  const device = useDevice();
  const { showBoundary } = useErrorBoundary();
  const [preferences] = useState(() => new PreferenceStore(device.preferences));
  const [sessionManager] = useState(() => new SessionManager(device.tokens));
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    // A locked keychain is an error with Retry, not a signed-out user.
    Promise.all([
      preferences.loadValues(),
      sessionManager.restoreSession(),
    ]).then(() => setIsLoaded(true), showBoundary);
  }, [preferences, sessionManager, showBoundary]);

  // Signing out clears the cache itself. This covers a session that ends elsewhere, or is replaced.
  useEffect(
    () =>
      sessionManager.store.subscribe(({ account, isExpired }, previous) => {
        const isReplaced =
          account &&
          previous.account &&
          account.mediaGrant !== previous.account.mediaGrant;
        if (isExpired || isReplaced) {
          device.clearImageCache();
        }
      }),
    [device, sessionManager],
  );

  return (
    <PreferenceContext value={preferences}>
      <SessionContext value={sessionManager}>
        {isLoaded && children}
      </SessionContext>
    </PreferenceContext>
  );
}

/** The providers that need no account and no navigation. The share page uses them too. */
export function DeviceProviders({
  device,
  children,
}: {
  device: Device;
  children: ReactNode;
}): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <DeviceContext value={device}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <CrashBoundary>
            <StoredStateProvider>
              <QueryClientProvider client={queryClient}>
                <ThemeScope>
                  <DoubleTapGuard>
                    <ToastProvider>{children}</ToastProvider>
                  </DoubleTapGuard>
                </ThemeScope>
              </QueryClientProvider>
            </StoredStateProvider>
          </CrashBoundary>
        </SafeAreaProvider>
      </I18nextProvider>
    </DeviceContext>
  );
}
