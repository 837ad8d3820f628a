import type { Attachment } from '../../../../domain/schemas/comments';
import { useApi } from '../../../shared/api/viewerContext';
import { useExport } from '../../transfers/hooks/useExport';
import { requestAttachmentLink } from '../api/commentRequests';

export function useDownloadAttachment(): (attachment: Attachment) => void {
  const api = useApi();
  const startExport = useExport();
  return ({ key }) => startExport(() => requestAttachmentLink(api, key));
}
