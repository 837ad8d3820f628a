import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../shared/api/viewerContext';
import { useDevice } from '../../shared/device/device';
import type { PermissionProblem } from '../../shared/device/files';
import { ConfirmSheet } from '../../shared/ui/ConfirmSheet';
import { ExportSheet } from './components/ExportSheet';
import { Exporter } from './export/exporter';
import { FileActionsContext, type FileActions } from './fileActionsContext';

/** Hosts the sheets of picking and exporting. It needs a viewer, but no account or navigator. */
export function FileActionsProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation('transfers');
  const device = useDevice();
  const { serverUrl } = useApi();
  const [exporter] = useState(() => new Exporter(serverUrl, device));
  const [problem, setProblem] = useState<PermissionProblem>('cameraDenied');
  const [isExplaining, setIsExplaining] = useState(false);
  const [pendingPickCount, setPendingPickCount] = useState(0);

  useEffect(() => () => exporter.cancelExport(), [exporter]);

  const actions: FileActions = {
    isPicking: pendingPickCount > 0,
    trackPick: pick => {
      setPendingPickCount(count => count + 1);
      return pick.finally(() => setPendingPickCount(count => count - 1));
    },
    explainPermission: deniedProblem => {
      setProblem(deniedProblem);
      setIsExplaining(true);
    },
    startExport: requestLink => {
      exporter.startExport(requestLink);
    },
  };

  return (
    <FileActionsContext value={actions}>
      {children}
      <ExportSheet exporter={exporter} />
      <ConfirmSheet
        visible={isExplaining}
        title={t(`permission.${problem}.title`)}
        message={t(`permission.${problem}.message`)}
        confirmLabel={t('permission.openSettings')}
        cancelLabel={t('permission.notNow')}
        onConfirm={() => device.openPermissionSettings?.()}
        onClose={() => setIsExplaining(false)}
      />
    </FileActionsContext>
  );
}
