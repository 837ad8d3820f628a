import { basename } from 'node:path';
import { NativeModules } from 'react-native';
import { waitForScreen } from '../../entry/support/launchApp';
import { press } from './screenSteps';

/** Presses `controlNames`, and answers the document picker. Each file holds its name unless `contents` has it. */
export async function pickFiles(
  controlNames: (string | RegExp)[],
  fileNames: string[],
  contents: Record<string, string | Buffer> = {},
) {
  const { RNDocumentPicker: picker, ReactNativeBlobUtil } = NativeModules;
  picker.pick
    .mockClear()
    .mockResolvedValue(
      fileNames.map(name => ({ uri: name, name, type: 'text/plain' })),
    );
  picker.keepLocalCopy.mockImplementation(
    async ({ files: [{ uri, fileName }] }) => {
      const path = `/picked/${fileName}/copy`;
      ReactNativeBlobUtil.disk.set(path, Buffer.from(contents[uri] ?? uri));
      return [
        { status: 'success', sourceUri: uri, localUri: `file://${path}` },
      ];
    },
  );
  await press(...controlNames);
  await waitForScreen(() => expect(picker.pick).toHaveBeenCalled());
}

export function uploadFiles(fileNames: string[], contents = {}) {
  return pickFiles(['Add', /^Upload from Files/], fileNames, contents);
}

/** Presses `controlNames`, and returns the file that the system's share sheet receives. */
export async function exportFile(...controlNames: (string | RegExp)[]) {
  const { RNShare, ReactNativeBlobUtil } = NativeModules;
  RNShare.open.mockClear();
  await press(...controlNames);
  await waitForScreen(() => expect(RNShare.open).toHaveBeenCalled());
  const [{ url, urls = [url] }] = RNShare.open.mock.lastCall;
  const path = decodeURIComponent(urls[0].replace('file://', ''));
  return { name: basename(path), bytes: ReactNativeBlobUtil.disk.get(path) };
}
