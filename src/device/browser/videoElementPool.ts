/** Compare's two players, and the two frames of an earlier note. */
const POOL_SIZE = 4;

const pool: HTMLVideoElement[] = [];

function createVideoElement(): HTMLVideoElement {
  const video = document.createElement('video');
  video.playsInline = true;
  video.disablePictureInPicture = true;
  video.preload = 'auto';
  return video;
}

function fillPool(): void {
  while (pool.length < POOL_SIZE && navigator.userActivation?.isActive) {
    const video = createVideoElement();
    video.load();
    pool.push(video);
  }
}

/**
 * Safari lets a script start an element only after a `load()` or `play()` of that element inside a
 * user gesture. The permission outlasts changes of source, so players reuse such elements.
 */
export function fillVideoPoolOnGesture(): void {
  addEventListener('click', fillPool, { capture: true });
  addEventListener('keydown', fillPool, { capture: true });
}

/** The caller must attach the element at once. Removing it from its parent returns it to the pool. */
export function acquireVideoElement(): HTMLVideoElement {
  return pool.find(video => !video.parentNode) ?? createVideoElement();
}

export function isPooledElement(video: HTMLVideoElement): boolean {
  return pool.includes(video);
}
