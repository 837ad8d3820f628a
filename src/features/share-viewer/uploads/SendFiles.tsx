import { useEffect, type ReactNode } from 'react';
import { useLatestCallback } from '../../../shared/hooks/useLatestCallback';
import { UploadQueueContext } from '../../transfers/transfersContext';
import { LoadingView } from '../components/LoadingView';
import { SentFileList, type SendFilesProps } from './SentFileList';
import { useVisitUploads } from './VisitUploadsProvider';

/** Starts the visit's queue, which goes on after this closes. */
export function SendFiles(props: SendFilesProps): ReactNode {
  const { queue, ...uploads } = useVisitUploads();
  const startQueue = useLatestCallback(uploads.startQueue);
  useEffect(() => {
    startQueue();
  }, [startQueue]);
  return queue ? (
    <UploadQueueContext value={queue}>
      <SentFileList {...props} />
    </UploadQueueContext>
  ) : (
    <LoadingView />
  );
}
