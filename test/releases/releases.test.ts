import { cpSync, readdirSync, readFileSync } from 'node:fs';
import pg from 'pg';
import { beforeAll, describe, expect, test } from 'vitest';
import { ApiActor } from '../../dev/apiActor';
import { overviewSchema } from '../../domain/schemas/sync';
import { TEST_PASSWORD } from '../support/studio';
import { createTestEnvironment, startTestServer } from '../support/testServer';
import { downloadOriginal } from '../support/uploadSteps';
import { startTestDevice } from '../sync/support/testDevice';

const FIXTURES_DIRECTORY = 'test/releases/fixtures';

describe.each(readdirSync(FIXTURES_DIRECTORY))(
  'what version %s stored',
  version => {
    const directory = `${FIXTURES_DIRECTORY}/${version}`;
    const release = JSON.parse(
      readFileSync(`${directory}/release.json`, 'utf8'),
    );
    const [asset] = release.records.assets;
    let admin;

    beforeAll(async () => {
      const environment = await createTestEnvironment();
      cpSync(`${directory}/storage`, environment.storageDirectory, {
        recursive: true,
      });
      const client = new pg.Client(environment.variables.DATABASE_URL);
      await client.connect();
      await client.query(readFileSync(`${directory}/database.sql`, 'utf8'));
      await client.end();

      const server = await startTestServer({
        environment: { ...environment.variables, WORKER: 'off' },
      });
      const session = await server.anonymous.post('/auth/login', {
        email: release.email,
        password: TEST_PASSWORD,
      });
      admin = Object.assign(new ApiActor(server.url, session.accessToken), {
        id: session.user.id,
        session,
      });
      return async () => {
        await server.stop();
        await environment.remove();
      };
    });

    test('the database keeps its records', async () => {
      expect(
        await admin.get(`/projects/${asset.projectId}/changes`),
      ).toMatchObject(release.records);
      expect(await admin.get(`/shares/${release.share.id}`)).toMatchObject(
        release.share,
      );
    });

    test('the original and every rendition are served', async () => {
      expect(await downloadOriginal(admin, asset.id)).toEqual(
        readFileSync(`${directory}/storage/${asset.storageKey}`),
      );
      for (const { url, sizeBytes } of (await admin.get(`/assets/${asset.id}`))
        .renditions) {
        expect((await (await fetch(url)).blob()).size).toBe(sizeBytes);
      }
    });

    async function createStoppedDevice() {
      const device = await startTestDevice(admin);
      device.killProcess();
      for (const { scope, records } of release.deviceStore) {
        await device.records.writeBatch(`${device.storageScope}/${scope}`, {
          clear: true,
          put: records,
        });
      }
      return device;
    }

    test("a device's cached overview opens offline, in the current shape", async () => {
      const device = await createStoppedDevice();
      device.network.isOffline = true;
      await device.restart();
      const { overview } = device.getState();
      expect(overview.projects).toMatchObject([{ id: asset.projectId }]);
      expect(overview).toEqual(overviewSchema.parse(overview));
    });

    test("a device's unsent edits are sent", async () => {
      const device = await createStoppedDevice();
      await device.restart();
      expect((await admin.get(`/assets/${asset.id}`)).rating).toBe(5);
      expect(
        (await admin.get(`/assets/${asset.id}/comments`)).items.at(-1).text,
      ).toBe('Unsent note');
    });
  },
);
