import { revokeAllAccess } from './features/restore/revokeAllAccess';
import { openServices } from './openServices';
import { runAndExit } from './platform/processLifecycle';
import { parseSettings } from './platform/settings';

await runAndExit(async () => {
  const services = await openServices(parseSettings(process.env));
  const adminEmails = await revokeAllAccess(services);
  process.stdout.write(
    `All sessions and API keys have ended, all links are paused, and all webhooks are off.
Until members and links are reviewed, run the server and any workers with this, less anyone who is no longer an admin:
SIGNIN_ONLY=${adminEmails.join(',')}
`,
  );
});
