import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  LIST_FORMATS,
  type AssetListRequest,
  type ListFormat,
} from '../../../../domain/schemas/assetLists';
import { useApi } from '../../../shared/api/viewerContext';
import type { DialogProps } from '../../../shared/hooks/useDialog';
import { MenuSheet } from '../../../shared/ui/MenuSheet';
import { useShowToast } from '../../../shared/ui/Toast';
import { useExport } from '../../transfers/hooks/useExport';
import { requestAssetListLink } from '../api/itemApi';

const OMISSION_TOAST_MS = 8000;

type ListInput = Omit<AssetListRequest, 'format'> & { projectId: string };

/** Exports items as a CSV of their fields or a timeline of their clips. */
export function ListFormatSheet({
  visible,
  input: { projectId, ...request },
  onAnswer,
}: DialogProps<ListInput>): ReactNode {
  const { t } = useTranslation('folders');
  const api = useApi();
  const startExport = useExport();
  const showToast = useShowToast();

  const exportList = (format: ListFormat): void =>
    startExport(async () => {
      const link = await requestAssetListLink(api, projectId, {
        ...request,
        format,
      });
      if (link.omittedCount > 0) {
        showToast({
          message: t('list.omitted', { count: link.omittedCount }),
          durationMs: OMISSION_TOAST_MS,
        });
      }
      return link;
    });

  return (
    <MenuSheet
      visible={visible}
      title={t('list.title')}
      items={LIST_FORMATS.map(format => ({
        icon: format === 'csv' ? 'notes' : 'movie-outline',
        label: t(`list.${format}.label`),
        description: t(`list.${format}.description`),
        onSelect: () => exportList(format),
      }))}
      onClose={() => onAnswer(null)}
    />
  );
}
