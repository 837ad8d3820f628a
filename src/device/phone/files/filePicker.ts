import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { format } from 'date-fns/format';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { v4 as createUuid } from 'uuid';
import { splitExtension } from '../../../../domain/names';
import { i18n } from '../../../i18n';
import { collectPickResult } from '../../../shared/device/collectPickResult';
import {
  DEFAULT_MIME,
  type LocalFile,
  type PickOptions,
  type PickResult,
  type PickSource,
} from '../../../shared/device/files';
import { deletePath, getParentPath, toPath } from './directories';
import { importFile, retainFile } from './localFiles';

// The picker's own prefix, an iOS UUID, or the row id that Android's photo picker gives as a name.
const GENERATED_STEM_PATTERN =
  /^rn_image_picker|[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$|^\d+$/i;

function buildReadableName({ fileName = '', type }: Asset): string {
  const { stem, extension } = splitExtension(fileName);
  if (stem !== '' && !GENERATED_STEM_PATTERN.test(stem)) {
    return fileName;
  }
  const time = format(new Date(), 'yyyy-MM-dd HH.mm.ss');
  const kind = type?.startsWith('video/') ? 'video' : 'photo';
  return i18n.t(`transfers:generatedName.${kind}`, { time }) + extension;
}

async function importAsset(
  asset: Asset,
  isCamera: boolean,
): Promise<LocalFile> {
  if (!asset.uri) {
    throw new Error('The picker could not load the asset, so it has no uri');
  }
  return importFile(toPath(asset.uri), {
    name: buildReadableName(asset),
    mime: asset.type ?? DEFAULT_MIME,
    isOnlyCopy: isCamera,
  });
}

async function importMedia(
  { assets = [], errorCode }: ImagePickerResponse,
  isCamera: boolean,
): Promise<PickResult> {
  if (errorCode) {
    const problems = {
      permission: isCamera ? 'cameraDenied' : 'libraryDenied',
      camera_unavailable: 'cameraUnavailable',
      others: 'unreadable',
    } as const;
    return { files: [], problem: problems[errorCode] };
  }
  return collectPickResult(assets.map(asset => importAsset(asset, isCamera)));
}

async function pickFromLibrary({
  imagesOnly,
  limit,
}: PickOptions): Promise<PickResult> {
  const response = await launchImageLibrary({
    mediaType: imagesOnly ? 'photo' : 'mixed',
    selectionLimit: limit ?? 0,
    // Every other mode recompresses HEIC photos and HEVC video.
    assetRepresentationMode: 'current',
  });
  return importMedia(response, false);
}

async function captureWithCamera(
  mediaType: 'photo' | 'video',
): Promise<PickResult> {
  // With a denied camera, the iOS picker shows a black viewfinder and reports nothing.
  if (Platform.OS === 'ios') {
    const status = await request(PERMISSIONS.IOS.CAMERA);
    if (status !== RESULTS.GRANTED) {
      return {
        files: [],
        problem:
          status === RESULTS.UNAVAILABLE ? 'cameraUnavailable' : 'cameraDenied',
      };
    }
  }
  return importMedia(await launchCamera({ mediaType }), true);
}

async function importDocument({
  uri,
  name,
  type,
}: DocumentPickerResponse): Promise<LocalFile> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: createUuid() }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const path = toPath(copy.localUri);
  try {
    return await importFile(path, {
      name: name ?? i18n.t('transfers:generatedName.file'),
      mime: type ?? DEFAULT_MIME,
    });
  } finally {
    // Each call of keepLocalCopy creates a directory.
    await deletePath(getParentPath(path));
  }
}

async function pickDocuments({
  imagesOnly,
  limit,
}: PickOptions): Promise<PickResult> {
  const documents = await pick({
    type: [imagesOnly ? types.images : types.allFiles],
    allowMultiSelection: limit !== 1,
  });
  return collectPickResult(documents.map(importDocument));
}

const PICKERS: Record<
  PickSource,
  (options: PickOptions) => Promise<PickResult>
> = {
  library: pickFromLibrary,
  photoCamera: () => captureWithCamera('photo'),
  videoCamera: () => captureWithCamera('video'),
  documents: pickDocuments,
};

export function describePickError(error: unknown): PickResult {
  const isDismissal =
    isErrorWithCode(error) &&
    (error.code === errorCodes.OPERATION_CANCELED ||
      error.code === errorCodes.IN_PROGRESS);
  return isDismissal ? { files: [] } : { files: [], problem: 'unreadable' };
}

export async function pickFiles(
  source: PickSource,
  options: PickOptions,
): Promise<PickResult> {
  try {
    const result = await PICKERS[source](options);
    return options.durable
      ? { ...result, files: await Promise.all(result.files.map(retainFile)) }
      : result;
  } catch (error) {
    return describePickError(error);
  }
}
