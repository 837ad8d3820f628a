import { unwrapReply } from '../processReply';
import { runNodeEntry } from '../runNodeEntry';
import type { ToolContext } from '../runTool';
import type { RenderedImage } from './renderImage';

/** Renders an image's previews in a child process, where a decoder can crash or block harmlessly. */
export async function runImageProcess(
  context: ToolContext,
  imagePath: string,
): Promise<RenderedImage> {
  return unwrapReply<RenderedImage>(
    await runNodeEntry(context, 'image', imagePath),
  );
}
