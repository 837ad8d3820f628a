import { PreviewError, type PreviewErrorReason } from '../previewErrors';
import { runNodeEntry } from '../runNodeEntry';
import type { ToolContext } from '../runTool';
import type { RenderedImage } from './renderImage';

export type ImageProcessReply =
  { image: RenderedImage } | { reason: PreviewErrorReason; message: string };

/** Renders an image's previews in a child process, where a decoder can crash or block harmlessly. */
export async function runImageProcess(
  context: ToolContext,
  imagePath: string,
): Promise<RenderedImage> {
  const reply = await runNodeEntry<ImageProcessReply>(
    context,
    import.meta.url,
    'imageProcess',
    imagePath,
  );
  if ('reason' in reply) {
    throw new PreviewError(reply.reason, reply.message);
  }
  return reply.image;
}
