import { expect } from 'vitest';
import { getVerdict, listNewestVisibleVersions } from '../model';
import type { World } from '../world';

export async function check({ model, studio }: World) {
  for (const share of model.shares) {
    const { assets, approvedCount } = await studio.admin.get(
      `/shares/${share.id}`,
    );
    const expected = listNewestVisibleVersions(model, { share }).map(
      version =>
        `${version.asset.name} v${version.number} ${getVerdict(version, share)}`,
    );
    expect(
      assets
        .map(
          asset =>
            `${asset.name} v${asset.versionNumber} ${asset.verdict ?? 'waiting'}`,
        )
        .sort(),
    ).toEqual(expected.sort());
    expect(approvedCount).toBe(
      expected.filter(fact => fact.endsWith('approved')).length,
    );
  }
}
