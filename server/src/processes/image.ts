import { printReply } from '../media/processReply';
import { renderImage } from '../media/image/renderImage';

// The entry of the child process: renders the image at argv[2] into the working directory.

await printReply(renderImage(process.argv[2] ?? ''));
