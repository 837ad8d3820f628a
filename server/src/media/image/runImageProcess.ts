import { createRequire } from 'node:module';
import { dirname, extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PreviewError, type PreviewErrorReason } from '../previewErrors';
import { runTool, type ToolContext } from '../runTool';
import type { RenderedImage } from './renderImage';

export type ImageProcessReply =
  { image: RenderedImage } | { reason: PreviewErrorReason; message: string };

/** The entry is a sibling of this module, both as TypeScript source and in the built bundle. */
function buildEntryArguments(): string[] {
  const extension = extname(fileURLToPath(import.meta.url));
  const entryPath = join(
    dirname(fileURLToPath(import.meta.url)),
    `imageProcess${extension}`,
  );
  return extension === '.ts'
    ? ['--import', createRequire(import.meta.url).resolve('tsx'), entryPath]
    : [entryPath];
}

/** Renders an image's previews in a child process, where a decoder can crash or block harmlessly. */
export async function runImageProcess(
  context: ToolContext,
  imagePath: string,
): Promise<RenderedImage> {
  const { stdout } = await runTool(context, process.execPath, [
    ...buildEntryArguments(),
    imagePath,
  ]);
  // libheif prints its warnings to stdout, before the reply.
  const reply: ImageProcessReply = JSON.parse(
    stdout.slice(stdout.lastIndexOf('\n') + 1),
  );
  if ('reason' in reply) {
    throw new PreviewError(reply.reason, reply.message);
  }
  return reply.image;
}
