import { expect } from 'vitest';
import { buildMediaUrl } from '../../../../domain/mediaUrl';
import { listVisibleVersions } from '../model';
import type { World } from '../world';

/** A guest of each share asks for the clean rendition and the original of its first version. */
export async function check({ model, studio, actors }: World) {
  for (const share of model.shares.filter(entry => entry.allowsDownload)) {
    const guest = actors.get(
      model.people.find(person => person.share === share),
    );
    const [version] = listVisibleVersions(model, { share });
    if (!version) {
      continue;
    }
    const assetPath = `/assets/${version.asset.id}`;
    const readRenditionKey = async actor => {
      const asset = await actor.get(assetPath);
      return [asset, ...asset.olderVersions].find(
        ({ versionId }) => versionId === version.id,
      ).renditions[0].key;
    };
    const cleanKey = await readRenditionKey(studio.admin);
    const rendition = await guest.send(
      'GET',
      buildMediaUrl('', guest.mediaGrant, cleanKey, model.nowMs),
    );
    const link = await guest.send('POST', `${assetPath}/download-link`, {
      versionId: version.id,
    });
    expect([
      rendition.status,
      link.status,
      (await readRenditionKey(guest)) === cleanKey,
    ]).toEqual(share.hasWatermark ? [404, 403, false] : [200, 200, true]);
  }
}
