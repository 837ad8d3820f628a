import type { z } from 'zod';
import { useApi } from '../../../shared/api/viewerContext';
import { useDevice } from '../../../shared/device/device';
import type { LocalFile, TransferOptions } from '../../../shared/device/files';
import { putFile } from '../../../shared/api/putFile';

type SendFile = <Schema extends z.ZodType>(
  file: LocalFile,
  path: string,
  replySchema: Schema,
  options?: Partial<TransferOptions>,
) => Promise<z.infer<Schema>>;

/** The function PUTs a small file's bytes to `path`. `onProgress` gets the bytes sent so far. */
export function useSendFile(): SendFile {
  const api = useApi();
  const files = useDevice();
  return (file, path, replySchema, options) =>
    putFile({ api, files }, file, path, replySchema, options);
}
