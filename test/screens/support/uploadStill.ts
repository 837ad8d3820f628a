import { renderStill } from '../../../dev/demo/media/renderStill';
import { uploadFile, waitForProcessing } from '../../../dev/uploadFile';
import type { TestUser } from '../../support/studio';

export async function uploadStill(
  user: TestUser,
  folderId: string,
  seed: number,
  name: string,
) {
  const still = await renderStill(seed, { width: 640, height: 360 });
  return waitForProcessing(
    user,
    await uploadFile(user, folderId, still, { name }),
  );
}
