import { unwrapReply } from '../processReply';
import { runNodeEntry } from '../runNodeEntry';
import type { ToolContext } from '../runTool';
import type { RenderedDocument, RenderRequest } from './renderDocument';

/** Renders pages of a PDF in a child process, into the scratch directory. */
export async function runDocumentProcess(
  context: ToolContext,
  request: RenderRequest,
): Promise<RenderedDocument> {
  return unwrapReply<RenderedDocument>(
    await runNodeEntry(context, 'document', JSON.stringify(request)),
  );
}
