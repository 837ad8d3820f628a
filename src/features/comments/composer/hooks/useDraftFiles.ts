import { MAX_ATTACHMENTS } from '../../../../../domain/limits';
import { useDevice } from '../../../../shared/device/device';
import type { LocalFile } from '../../../../shared/device/files';
import { useShowToast } from '../../../../shared/ui/Toast';
import { usePickFiles } from '../../../transfers/hooks/usePickFiles';
import { findAttachmentError } from '../../drafts/draftRules';
import { useDraftAccess } from '../../drafts/useDraft';
import { useDraftTime } from './useDraftTime';

interface DraftFileActions {
  attachFiles(source: 'library' | 'documents'): Promise<void>;
  removeFile(file: LocalFile): void;
}

export function useDraftFiles(): DraftFileActions {
  const { releaseFile } = useDevice();
  const pickFiles = usePickFiles();
  const showToast = useShowToast();
  const { getDraft, dispatchDraft } = useDraftAccess();
  const { holdFrame } = useDraftTime();

  return {
    attachFiles: async source => {
      const pickedFiles = await pickFiles(source, {
        durable: true,
        // Only the photo picker can enforce a count; other files are refused below, with a reason.
        limit:
          source === 'library'
            ? MAX_ATTACHMENTS - getDraft().files.length
            : undefined,
      });
      const errors = new Set<string>();
      for (const file of pickedFiles) {
        const error = findAttachmentError(file, getDraft().files.length);
        if (error) {
          errors.add(error);
          releaseFile(file);
        } else {
          dispatchDraft({ type: 'attachFile', file });
        }
      }
      if (errors.size > 0) {
        showToast({ message: [...errors].slice(0, 3).join('\n') });
      }
      await holdFrame();
    },
    removeFile: file => {
      dispatchDraft({ type: 'removeFile', file });
      releaseFile(file);
    },
  };
}
