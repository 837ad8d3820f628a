import { printReply } from '../processReply';
import { renderDocument } from './renderDocument';

// The entry of the child process: argv[2] is a RenderRequest as JSON.

await printReply(renderDocument(JSON.parse(process.argv[2] ?? '')));
