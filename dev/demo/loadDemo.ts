import type { Services } from '../../server/src/platform/services';
import { startServer } from '../../server/src/startServer';
import { ApiActor } from '../apiActor';
import type { Mailbox } from '../mailbox';
import { DEMO_PROJECTS } from './catalogue';
import { createCollection } from './createCollection';
import { createComments } from './createComments';
import { createFields } from './createFields';
import { createProject } from './createProject';
import { createShare } from './createShare';
import { createTeam } from './createTeam';

/**
 * Fills an empty database through the real API, on a temporary loopback port. It needs a running
 * worker, which goes on processing the media afterwards.
 */
export async function loadDemo(
  services: Services,
  mailbox: Mailbox,
): Promise<void> {
  const server = await startServer({
    ...services,
    settings: { ...services.settings, HOST: '127.0.0.1', PORT: 0 },
  });
  try {
    const anonymous = new ApiActor(`http://127.0.0.1:${server.port}`);
    const team = await createTeam(anonymous, mailbox);
    const buildFieldPatch = await createFields(team);
    for (const project of DEMO_PROJECTS) {
      const assets = await createProject(team, project, buildFieldPatch);
      await createComments(team, assets);
      await createShare(team, assets);
      if (project === DEMO_PROJECTS[0]) {
        await createCollection(team, assets);
      }
    }
  } finally {
    await server.stop(0);
  }
  // These mails hold used codes, and links made before the server's address was known.
  mailbox.mails.length = 0;
}
