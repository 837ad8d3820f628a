import { expect, test } from 'vitest';
import { detectFileType } from '../../../server/src/media/fileType';

test.each([
  ['UTF-16 text', Buffer.from('\ufeffShot list', 'utf16le')],
  ['UTF-32 text', Buffer.from('fffe000053000000', 'hex')],
  ['text that starts like a bitmap', Buffer.from('BMW spot, cut 3\r\n')],
  ['text that starts like a GIF', Buffer.from('\ufeffGIF ideas\n')],
  ['text that starts like an AIFF', Buffer.from('FORMAT: 16:9\n')],
  ['text that starts like a MOV', Buffer.from('The wide shot is late.\n')],
])('%s is not media', async (_description, header) => {
  expect((await detectFileType(header)).kind).toBe('file');
});

test('a document in a text format keeps its type', async () => {
  const { mime } = await detectFileType(Buffer.from('%PDF-1.4\n1 0 obj\n'));
  expect(mime).toBe('application/pdf');
});

test('a Windows cursor is not taken for a TGA', async () => {
  const header = '0000020001002020000001000100a810010018000000';
  const { mime } = await detectFileType(Buffer.from(header, 'hex'));
  expect(mime).toBe('image/x-icon');
});
