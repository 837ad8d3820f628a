import { createRequire } from 'node:module';
import { runTool, type ToolContext } from './runTool';

/** Runs the bundle of `src/processes/ENTRY_NAME.ts` as a child, and parses the JSON on its last line of output. */
export async function runNodeEntry<Reply>(
  context: ToolContext,
  entryName: string,
  argument: string,
): Promise<Reply> {
  const { stdout } = await runTool(context, process.execPath, [
    createRequire(import.meta.url).resolve(`#processes/${entryName}`),
    argument,
  ]);
  // libheif prints its warnings to stdout, before the reply.
  return JSON.parse(stdout.slice(stdout.lastIndexOf('\n') + 1));
}
