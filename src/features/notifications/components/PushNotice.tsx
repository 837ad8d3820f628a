import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDevice } from '../../../shared/device/device';
import type { NotificationPermission } from '../../../shared/device/notifications';
import { Banner } from '../../../shared/ui/Banner';

function PermissionNotice({
  permission,
}: {
  permission: NotificationPermission;
}): ReactNode {
  const { t } = useTranslation('notifications');
  const [isGranted, setIsGranted] = useState(true);

  useEffect(() => {
    const checkPermission = (): void => {
      permission.isGranted().then(setIsGranted);
    };
    checkPermission();
    // The user may be returning from the system's settings.
    const subscription = AppState.addEventListener('change', checkPermission);
    return () => subscription.remove();
  }, [permission]);

  const askForPermission = async (): Promise<void> => {
    if (await permission.requestPermission()) {
      setIsGranted(true);
    } else {
      await permission.openSettings();
    }
  };

  return (
    !isGranted && (
      <Banner
        icon="notifications-off-outline"
        message={t('settings.permissionOff')}
        onPress={askForPermission}
      />
    )
  );
}

/** Says why push cannot reach this device, if it cannot. */
export function PushNotice(): ReactNode {
  const { t } = useTranslation('notifications');
  const { pushGateway, notifier } = useDevice();
  if (!pushGateway) {
    return (
      <Banner tone="info" icon="info-outline" message={t('settings.noPush')} />
    );
  }
  return (
    notifier.permission && <PermissionNotice permission={notifier.permission} />
  );
}
