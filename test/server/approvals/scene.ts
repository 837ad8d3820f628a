import { beforeEach } from 'vitest';
import type { Asset } from '../../../domain/schemas/assets';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createUser, seedAsset, type TestUser } from '../../support/studio';

/** A server with no worker and, for each test, a studio, an asset and two users outside the project. */
export function setUpApprovalScene() {
  const server = setUpTestServer({ environment: { WORKER: 'off' } });
  const studio = setUpStudio(server);
  const asset = {} as Asset;
  const outsiders = {} as Record<'rae' | 'lee', TestUser>;
  beforeEach(async () => {
    Object.assign(asset, await seedAsset(studio, { name: 'Hero.mp4' }));
    outsiders.rae = await createUser(server, 'Rae Silva');
    outsiders.lee = await createUser(server, 'Lee Park');
  });
  return { server, studio, asset, outsiders };
}
