import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useDevice } from '../../../shared/device/device';
import type { LocalFile } from '../../../shared/device/files';
import { useShowToast } from '../../../shared/ui/Toast';
import type { Exporter } from './exporter';

type ExportTarget = 'saveFile' | 'shareFile';

interface ExportDelivery {
  /** The device has both targets, so the user chooses. */
  hasChoice: boolean;
  deliverTo(target: ExportTarget): void;
  handleSheetShown(): void;
  handleSheetClosed(): void;
}

/** Passes a finished export to Downloads or the share sheet, once the progress sheet is gone. */
export function useExportDelivery(exporter: Exporter): ExportDelivery {
  const { t } = useTranslation('transfers');
  const device = useDevice();
  const showToast = useShowToast();
  const phase = useStore(exporter.state, state => state.phase);
  // A small export can finish before the sheet has opened; then no closing follows.
  const isSheetShown = useRef(false);
  const pendingDelivery = useRef<(() => void) | null>(null);
  const hasChoice =
    device.saveFile !== undefined && device.shareFile !== undefined;

  const deliverFile = async (
    target: ExportTarget,
    file: LocalFile,
  ): Promise<void> => {
    const { name } = file;
    await device[target]?.(file).then(
      () =>
        target === 'saveFile' &&
        showToast({ message: t('export.saved', { name }) }),
      () => showToast({ message: t('export.deliveryFailed', { name }) }),
    );
    await device.releaseFile(file);
  };

  const deliverTo = (target: ExportTarget): void => {
    const file = exporter.takeFile();
    if (file && isSheetShown.current) {
      pendingDelivery.current = () => deliverFile(target, file);
    } else if (file) {
      deliverFile(target, file);
    }
  };

  const finishExport = useEffectEvent(() => {
    if (phase === 'delegated') {
      showToast({
        message: t('export.delegated', {
          name: exporter.state.getState().remote?.fileName ?? '',
        }),
      });
      exporter.cancelExport();
    } else if (phase === 'downloaded' && !hasChoice) {
      deliverTo(device.saveFile ? 'saveFile' : 'shareFile');
    }
  });
  useEffect(() => finishExport(), [phase]);

  return {
    hasChoice,
    deliverTo,
    handleSheetShown: () => {
      isSheetShown.current = true;
    },
    handleSheetClosed: () => {
      isSheetShown.current = false;
      pendingDelivery.current?.();
      pendingDelivery.current = null;
    },
  };
}
