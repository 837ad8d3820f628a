import { renderLogo } from '../media/image/renderLogo';
import { printReply } from '../media/processReply';

// The entry of the child process: renders the logo at argv[2] into the working directory.

await printReply(renderLogo(process.argv[2] ?? ''));
