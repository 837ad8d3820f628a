import { printReply } from '../media/processReply';
import { renderDocument } from '../media/document/renderDocument';

// The entry of the child process: argv[2] is a RenderRequest as JSON.

await printReply(renderDocument(JSON.parse(process.argv[2] ?? '')));
