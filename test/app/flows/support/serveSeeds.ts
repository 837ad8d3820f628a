// The child process of `remoteServer.ts`: the real server, and the test helpers that need its code.
import { omit } from 'es-toolkit';
import { ApiActor } from '../../../../dev/apiActor';
import bundleServer from '../../../../scripts/bundleServer';
import { publishProgress } from '../../../../server/src/features/media/publishMedia';
import { findActiveBuild } from '../../../../server/src/features/media/stages/runStage';
import { ingestCaptions } from '../../../support/captions';
import * as comments from '../../../support/comments';
import { createPdf } from '../../../support/documents';
import { sendNamedFile } from '../../../support/folderLinkSteps';
import { takeGuestCode } from '../../../support/guestSteps';
import { holdEncodes } from '../../../support/heldEncodes';
import * as itemSteps from '../../../support/itemSteps';
import * as mediaFixtures from '../../../support/mediaFixtures';
import * as processedMedia from '../../../support/processedMedia';
import { seedFields } from '../../../support/seedFields';
import * as folderSeeds from '../../../support/seedFolder';
import * as shareSteps from '../../../support/shareSteps';
import * as studioSeeds from '../../../support/studio';
import * as teamSteps from '../../../support/teamSteps';
import { startTestServer } from '../../../support/testServer';
import * as uploadSteps from '../../../support/uploadSteps';
import * as versions from '../../../support/versions';
import { mapActors } from './mapActors';

await bundleServer();
const server = await startTestServer();

const HELPERS = {
  ...comments,
  ...folderSeeds,
  ...itemSteps,
  ...mediaFixtures,
  ...processedMedia,
  ...shareSteps,
  ...studioSeeds,
  ...teamSteps,
  ...uploadSteps,
  ...versions,
  createPdf,
  ingestCaptions,
  seedFields,
  sendNamedFile,
  callActor: (actor, method, ...values) => actor[method](...values),
  createStudio: async () =>
    omit(await studioSeeds.createStudio(server), ['server']),
  createUser: () => studioSeeds.createUser(server),
  getTestPassword: () => studioSeeds.TEST_PASSWORD,
  addMember: (project, role, name) =>
    studioSeeds.addMember(server, project, role, name),
  deleteItems: (studio, records) =>
    itemSteps.createItemClient(studio).delete(records),
  openNamedVisit: (share, name) =>
    shareSteps.openNamedVisit(server.anonymous, share, name),
  postAnonymously: async (path, body) =>
    (await server.anonymous.send('POST', path, body)).status,
  signInByMail: email =>
    teamSteps.signInByMail(server.url, server.mailbox, email),
  takeSignInMail: email => teamSteps.takeSignInMail(server.mailbox, email),
  takeGuestCode: email => takeGuestCode(server.mailbox, email),
  takeMail: email => server.mailbox.takeMail(email),
  setClockOffset: offsetMs => {
    server.clock.offsetMs = offsetMs;
  },
  holdEncodes: async () => {
    await holdEncodes(server);
  },
  releaseEncodes: () => server.restartWorker(),
  async publishProgress({ storageKey }, fraction) {
    const { build } = await findActiveBuild(
      server.db,
      storageKey.split('/')[0],
    );
    await publishProgress(server.services, build, fraction);
  },
};

export type ServerHelpers = typeof HELPERS;

function restoreArgument(value) {
  const restored = mapActors(value, actor =>
    Object.assign(new ApiActor(actor.serverUrl), actor),
  );
  return value?.admin ? { ...restored, server } : restored;
}

process.on('disconnect', () => server.stop().then(() => process.exit()));
process.on('message', async ({ id, name, values }) => {
  try {
    const result = await HELPERS[name](...values.map(restoreArgument));
    process.send({ id, result });
  } catch (error) {
    process.send({ id, error: error.stack });
  }
});
process.send({ url: server.url });
