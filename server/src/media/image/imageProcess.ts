import { printReply } from '../processReply';
import { renderImage } from './renderImage';

// The entry of the child process: renders the image at argv[2] into the working directory.

await printReply(renderImage(process.argv[2] ?? ''));
