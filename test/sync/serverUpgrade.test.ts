import { describe, expect, test } from 'vitest';
import { PROTOCOL, PROTOCOL_HEADER } from '../../domain/protocol';
import {
  notificationPageSchema,
  notificationPrefsSchema,
} from '../../domain/schemas/notifications';
import { serverMessageSchema } from '../../domain/schemas/sync';
import { setUpStudio, setUpTestServer } from '../support/setUpTestServer';
import { seedAsset } from '../support/studio';
import {
  queueComment,
  queueFieldEdit,
  startTestDevice,
} from './support/testDevice';

const server = setUpTestServer();
const studio = setUpStudio(server);

/** A device without its socket and timer, so that it syncs only when a test asks. */
async function startIdleDevice() {
  const device = await startTestDevice(studio.admin);
  device.sync.stop();
  return device;
}

function rewriteReplies(device, pathSuffix, rewriteReply) {
  device.api.http.interceptors.response.use(response => {
    if (response.config.url.endsWith(pathSuffix)) {
      rewriteReply(response.data);
    }
    return response;
  });
}

async function pullRewrittenAsset(rewritePage) {
  const { id, projectId } = await seedAsset(studio);
  const device = await startIdleDevice();
  rewriteReplies(device, '/changes', rewritePage);
  await device.sync.pullProject(projectId);
  return device.getState().projects[projectId].assets.get(id);
}

async function fetchRewrittenOverview(rewriteOverview) {
  const device = await startIdleDevice();
  rewriteReplies(device, '/overview', rewriteOverview);
  await device.sync.refreshOverview();
  expect(device.getState().overviewError).toBeNull();
  return device.getState().overview;
}

describe('values from a newer server', () => {
  test('an unknown kind reads as a file', async () => {
    const asset = await pullRewrittenAsset(page => {
      page.assets[0].kind = 'model';
    });
    expect(asset.kind).toBe('file');
  });

  test('an unknown rendition is skipped', async () => {
    const known = {
      label: '720p',
      key: 'a',
      width: 2,
      height: 2,
      sizeBytes: 1,
      frameExact: true,
    };
    const asset = await pullRewrittenAsset(page => {
      page.assets[0].renditions = [{ label: '4320p' }, known];
    });
    expect(asset.renditions).toMatchObject([known]);
  });

  test('an unknown record type leaves the rest of its page readable', async () => {
    const asset = await pullRewrittenAsset(page => {
      page.invoices = [{ id: crypto.randomUUID() }];
      page.removed.push({ type: 'invoices', id: crypto.randomUUID() });
    });
    expect(asset).toMatchObject({ projectId: studio.project.id });
  });

  test('an unknown permission is skipped', async () => {
    const { projects } = await fetchRewrittenOverview(overview => {
      overview.projects[0].permissions = ['view', 'invoice'];
    });
    expect(projects[0].permissions).toEqual(['view']);
  });

  test('a field of an unknown type is skipped', async () => {
    const { fields } = await fetchRewrittenOverview(overview => {
      overview.fields = [{ type: 'formula' }];
    });
    expect(fields).toEqual([]);
  });

  test('an unknown notification is skipped', async () => {
    const device = await startTestDevice(studio.member);
    await queueComment(device, await seedAsset(studio), 'Too dark');
    const fetchInbox = () => studio.admin.get('/notifications');
    await expect
      .poll(fetchInbox)
      .toMatchObject({ items: [{ action: 'comment' }] });
    const page = await fetchInbox();
    const items = [{ ...page.items[0], action: 'invoice' }, ...page.items];
    expect(notificationPageSchema.parse({ ...page, items })).toEqual(page);
  });

  test('an unknown row of notification settings is skipped', async () => {
    const prefs = await studio.admin.get('/notification-prefs');
    const types = { ...prefs.types, invoice: prefs.types.comment };
    expect(notificationPrefsSchema.parse({ ...prefs, types })).toEqual(prefs);
  });

  test('an unknown project event still reports its revision', () => {
    const change = { projectId: studio.project.id, revision: 7 };
    expect(
      serverMessageSchema.parse({ ...change, type: 'invoice.paid' }),
    ).toMatchObject(change);
  });
});

test('/health states the protocol', async () => {
  expect(await server.anonymous.get('/health')).toMatchObject({
    protocol: PROTOCOL,
  });
});

function setAppProtocol(device, protocol) {
  device.api.http.defaults.headers[PROTOCOL_HEADER] = String(protocol);
}

function simulateFirstProtocol(device) {
  rewriteReplies(device, '/health', health => delete health.protocol);
  rewriteReplies(
    device,
    '/overview',
    ({ projects }) => delete projects[0].role,
  );
}

describe.each([
  [
    'an older app',
    'app_outdated',
    device => setAppProtocol(device, PROTOCOL - 1),
  ],
  [
    'a newer app',
    'server_outdated',
    device => setAppProtocol(device, PROTOCOL + 1),
  ],
  [
    'an app whose server states no protocol',
    'server_outdated',
    simulateFirstProtocol,
  ],
])('%s', (_name, expectedCode, causeMismatch) => {
  async function startMismatchedDevice() {
    const device = await startIdleDevice();
    causeMismatch(device);
    await device.sync.refreshAll();
    return device;
  }

  test('learns which side to update', async () => {
    const device = await startMismatchedDevice();
    expect(device.getState().overviewError.code).toBe(expectedCode);
  });

  test('keeps an unsent edit until the update', async () => {
    const asset = await seedAsset(studio);
    const device = await startMismatchedDevice();
    await queueFieldEdit(device, asset, { rating: 4 });
    await device.sync.refreshAll();
    expect((await studio.admin.get(`/assets/${asset.id}`)).rating).toBe(0);

    await device.restart();
    expect((await studio.admin.get(`/assets/${asset.id}`)).rating).toBe(4);
  });
});
