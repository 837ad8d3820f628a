import { Semaphore, withTimeout } from 'es-toolkit';
import type { LocalFile } from '../../../shared/device/files';
import { getBlob } from './fileRegistry';

const PREVIEW_SHORT_SIDE = 168;
const DECODE_TIMEOUT_MS = 5000;
const decoderSlots = new Semaphore(2);

interface Picture {
  source: CanvasImageSource;
  width: number;
  height: number;
}

async function decodeImage(url: string): Promise<Picture> {
  const source = new Image();
  source.src = url;
  await source.decode();
  return { source, width: source.naturalWidth, height: source.naturalHeight };
}

function decodeVideoFrame(
  source: HTMLVideoElement,
  url: string,
): Promise<Picture> {
  return new Promise((resolve, reject) => {
    source.onloadedmetadata = () => {
      // The first frame is often black.
      source.currentTime = Math.min(1, source.duration / 2);
    };
    source.onseeked = () =>
      resolve({ source, width: source.videoWidth, height: source.videoHeight });
    source.onerror = reject;
    source.muted = true;
    source.src = url;
  });
}

function drawPreview({ source, width, height }: Picture): string | null {
  if (width === 0 || height === 0) {
    return null;
  }
  const scale = Math.min(1, PREVIEW_SHORT_SIDE / Math.min(width, height));
  const canvas = document.createElement('canvas');
  canvas.width = width * scale;
  canvas.height = height * scale;
  canvas.getContext('2d')?.drawImage(source, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/webp');
}

async function renderPreview(
  blob: Blob,
  isVideo: boolean,
): Promise<string | null> {
  await decoderSlots.acquire();
  const url = URL.createObjectURL(blob);
  const video = isVideo ? document.createElement('video') : null;
  try {
    return drawPreview(
      await withTimeout(
        () => (video ? decodeVideoFrame(video, url) : decodeImage(url)),
        DECODE_TIMEOUT_MS,
      ),
    );
  } finally {
    // Frees the decoder, and stops it from reading the revoked URL.
    video?.removeAttribute('src');
    video?.load();
    URL.revokeObjectURL(url);
    decoderSlots.release();
  }
}

export async function getPreviewUri(file: LocalFile): Promise<string | null> {
  const isVideo = file.mime.startsWith('video/');
  if (!isVideo && !file.mime.startsWith('image/')) {
    return null;
  }
  return getBlob(file)
    .then(blob => renderPreview(blob, isVideo))
    .catch(() => null);
}
