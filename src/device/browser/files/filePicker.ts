import { sortBy } from 'es-toolkit';
import { groupToMap } from '../../../../domain/groupToMap';
import { MAX_ATTACHMENT_BYTES } from '../../../../domain/limits';
import { collectPickResult } from '../../../shared/device/collectPickResult';
import type {
  PickOptions,
  PickResult,
  PickSource,
} from '../../../shared/device/files';
import { isSystemName } from '../../../shared/device/folderTree';
import { registerBlob, registerDurableFile } from './fileRegistry';
import { keepScreenAwake } from './keepScreenAwake';

const ACCEPTED_TYPES: Record<PickSource, string> = {
  library: 'image/*,video/*',
  photoCamera: 'image/*',
  videoCamera: 'video/*',
  documents: '',
};

function openFileDialog(input: HTMLInputElement): Promise<File[]> {
  input.type = 'file';
  input.hidden = true;
  // Safari grants a page's first wake lock only after a recent tap, which the upload may not have.
  const releaseScreen = keepScreenAwake();
  return new Promise<File[]>(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    // Safari sends no events to a detached input.
    document.body.append(input);
    input.click();
  }).finally(() => {
    input.remove();
    releaseScreen();
  });
}

export async function pickFiles(
  source: PickSource,
  { imagesOnly, limit, durable }: PickOptions,
): Promise<PickResult> {
  const isCamera = source === 'photoCamera' || source === 'videoCamera';
  const input = document.createElement('input');
  input.accept = imagesOnly ? 'image/*' : ACCEPTED_TYPES[source];
  input.multiple = !isCamera && limit !== 1;
  if (isCamera) {
    input.setAttribute('capture', 'environment');
  }
  const files = await openFileDialog(input);
  return collectPickResult(
    files.map(async file => ({
      ...(durable && file.size <= MAX_ATTACHMENT_BYTES
        ? await registerDurableFile(file)
        : registerBlob(file, file.name)),
      isOnlyCopy: isCamera,
    })),
  );
}

/**
 * The input omits empty folders, and its `webkitEntries` is filled only by a drop.
 * `showDirectoryPicker` has them, but Chromium silently omits each file or folder whose name Windows
 * would refuse, on any system: "Why?.mov", "16:9 master.mov" or "AUX.wav".
 */
export async function pickFolder(): Promise<PickResult> {
  const input = document.createElement('input');
  input.webkitdirectory = true;
  const files = (await openFileDialog(input)).filter(
    file => !file.webkitRelativePath.split('/').slice(1).some(isSystemName),
  );
  const filesByPath = groupToMap(sortBy(files, ['webkitRelativePath']), file =>
    file.webkitRelativePath.replace(/\/[^/]*$/, ''),
  );
  return {
    files: [],
    folders: [...filesByPath].map(([path, group]) => ({
      path: path.split('/').filter(Boolean),
      files: group.map(file => registerBlob(file, file.name)),
    })),
  };
}
