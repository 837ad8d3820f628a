import { readdirSync, readFileSync } from 'node:fs';
import { sortBy } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';
import { ApiActor } from '../../dev/apiActor';
import {
  changePageSchema,
  overviewSchema,
  RECORD_TYPES,
} from '../../domain/schemas/sync';
import { DraftStore } from '../../src/features/comments/drafts/draftStore';
import { ARROW_DRAWING } from '../support/comments';
import { TEST_PASSWORD } from '../support/studio';
import { downloadOriginal } from '../support/uploadSteps';
import { startTransferDevice } from '../sync/support/transferDevice';
import { FIXTURES_DIRECTORY, startReleaseServer } from './releaseServer';

function restoreFiles(bytesByKey, encodedFiles = {}) {
  for (const [key, base64] of Object.entries<string>(encodedFiles)) {
    bytesByKey.set(key, Buffer.from(base64, 'base64'));
  }
}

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
      const { server, stopServer } = await startReleaseServer(version);
      const session = await server.anonymous.post('/auth/login', {
        email: release.email,
        password: TEST_PASSWORD,
      });
      admin = Object.assign(new ApiActor(server.url, session.accessToken), {
        id: session.user.id,
        session,
      });
      return stopServer;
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
      const device = await startTransferDevice(admin, null);
      device.stopTransfers();
      device.killProcess();
      restoreFiles(device.files.bytesById, release.deviceFiles);
      restoreFiles(device.files.mediaBytesByKey, release.keptMedia);
      for (const { scope, records } of release.deviceStore) {
        await device.records.writeBatch(`${device.storageScope}/${scope}`, {
          clear: true,
          put: records,
        });
      }
      return device;
    }

    async function startOfflineDevice() {
      const device = await createStoppedDevice();
      device.network.isOffline = true;
      await device.restartApp();
      return device;
    }

    test("a device's cached overview opens offline, in the current shape", async () => {
      const { overview } = (await startOfflineDevice()).getState();
      expect(overview.projects).toMatchObject([{ id: asset.projectId }]);
      expect(overview).toEqual(overviewSchema.parse(overview));
    });

    test.each(RECORD_TYPES)(
      "a device's cached %s open offline, in the current shape",
      async type => {
        const device = await startOfflineDevice();
        await device.sync.pullProject(asset.projectId);
        const records = sortBy(
          device.getState().projects[asset.projectId][type].values(),
          ['id'],
        );
        expect(records).toMatchObject(
          sortBy(release.records[type] ?? [], ['id']),
        );
        expect(records).toEqual(changePageSchema.shape[type].parse(records));
      },
    );

    test("a device's unsent edits are sent", async () => {
      const device = await createStoppedDevice();
      await device.restart();
      expect((await admin.get(`/assets/${asset.id}`)).rating).toBe(5);
      expect(
        (await admin.get(`/assets/${asset.id}/comments`)).items.at(-1).text,
      ).toBe('Unsent note');
    });

    if (!release.deviceFiles) {
      return;
    }

    test('each audience numbers its stored pins from 1', async () => {
      const { items } = await admin.get(`/assets/${asset.id}/comments`);
      expect(items.filter(({ anchor }) => anchor)).toMatchObject([
        { audience: 'share', pinNumber: 1 },
        { audience: 'project', pinNumber: 1 },
      ]);
    });

    test('stored decisions stand, and give the verdict', async () => {
      const { assets, decisions } = await admin.get(
        `/projects/${asset.projectId}/changes`,
      );
      expect(assets).toMatchObject([{ verdict: 'rejected' }]);
      for (const { id } of release.records.decisions) {
        expect(decisions).toContainEqual(
          expect.objectContaining({ id, state: 'standing' }),
        );
      }
    });

    test("a device's queued attachment is sent", async () => {
      const device = await createStoppedDevice();
      await device.restart();
      const { items } = await admin.get(`/assets/${asset.id}/comments`);
      expect(items.at(-1).attachments).toMatchObject([
        { name: 'Brief.txt', size: 5 },
      ]);
    });

    test("a device's unfinished upload completes", async () => {
      const device = await createStoppedDevice();
      await device.restartApp();
      const { resultAssetId } = await device.waitForUpload(
        upload => upload.resultAssetId,
      );
      expect(String(await downloadOriginal(admin, resultAssetId))).toBe(
        'Shot list',
      );
    });

    test("a device's draft opens whole", async () => {
      const device = await createStoppedDevice();
      const drafts = new DraftStore(device.records, device.storageScope);
      await drafts.loadDrafts();
      expect(drafts.getDraft(asset.versionId)).toMatchObject({
        audience: 'team',
        text: 'Unfinished note',
        time: { timecodeMs: 400, frame: 10 },
        anchor: { x: 0.2, y: 0.4 },
        strokes: ARROW_DRAWING.strokes,
        files: [{ name: 'Reference.txt' }],
      });
    });

    test("a device's kept media stays kept offline", async () => {
      const device = await startOfflineDevice();
      await device.sync.pullProject(asset.projectId);
      const { keptAssets, media } = device.library.state.getState();
      expect([...keptAssets.keys()]).toEqual([asset.id]);
      expect([...media.keys()]).toEqual(Object.keys(release.keptMedia));
    });
  },
);
