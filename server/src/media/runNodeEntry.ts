import { createRequire } from 'node:module';
import { dirname, extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runTool, type ToolContext } from './runTool';

/**
 * Runs an entry in a child process, and parses the JSON on its last line of output. The entry is a
 * sibling of the module at `callerUrl`, both as TypeScript source and in the built bundle.
 */
export async function runNodeEntry<Reply>(
  context: ToolContext,
  callerUrl: string,
  entryName: string,
  argument: string,
): Promise<Reply> {
  const callerPath = fileURLToPath(callerUrl);
  const extension = extname(callerPath);
  const { stdout } = await runTool(context, process.execPath, [
    ...(extension === '.ts'
      ? ['--import', createRequire(callerUrl).resolve('tsx')]
      : []),
    join(dirname(callerPath), entryName + extension),
    argument,
  ]);
  // libheif prints its warnings to stdout, before the reply.
  return JSON.parse(stdout.slice(stdout.lastIndexOf('\n') + 1));
}
