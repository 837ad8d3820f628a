import { MAX_REVOCATION_DELAY_MS } from '../../../support/mediaPaths';
import type { Action } from '../world';

const toggleWatermark: Action = {
  getWeight: ({ isArchived }) => (isArchived ? 0 : 2),
  async run({ model, admin, pickItem, sendWrite }) {
    const share = pickItem(model.shares);
    share.hasWatermark = !share.hasWatermark;
    share.allowsDownload = true;
    await sendWrite(admin, `PATCH /shares/${share.id}`, {
      watermark: share.hasWatermark,
      allowDownload: true,
    });
    model.nowMs += MAX_REVOCATION_DELAY_MS;
    return `Share ${model.shares.indexOf(share) + 1}: watermark ${share.hasWatermark}`;
  },
};

export const actions = [toggleWatermark];
