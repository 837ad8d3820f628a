import { parseArgs } from 'node:util';
import { openServices } from '../server/src/openServices';
import { runUntilSignal } from '../server/src/platform/processLifecycle';
import { startServer } from '../server/src/startServer';
import { startWorker } from '../server/src/startWorker';
import { DEMO_PASSWORD, DEMO_USERS } from './demo/demoUsers';
import bundleServer from '../scripts/bundleServer';
import { loadDemo } from './demo/loadDemo';
import { Mailbox } from './mailbox';
import { createConsoleLogger } from './server/consoleLogger';
import { markDemoLoaded, openDevData } from './server/devData';
import { createDevPages } from './server/devPages';
import { createDevSettings, getPublicUrl } from './server/devSettings';
import { startPageBuilder } from './server/pageBuilder';

function printAddresses(url: string): void {
  const logins = Object.entries(DEMO_USERS).map(
    ([role, { email }]) => `  ${role.padEnd(10)}${email}`,
  );
  console.log(
    [
      `\nCircletake is running at ${url}/app`,
      `Mail that it sends is at ${url}/dev/mailbox`,
      `\nTest logins, all with the password ${DEMO_PASSWORD}`,
      ...logins,
    ].join('\n'),
  );
}

await runUntilSignal(async () => {
  const { values } = parseArgs({
    options: { reset: { type: 'boolean', default: false } },
  });
  const data = await openDevData(values);
  const settings = createDevSettings(data);
  const mailbox = new Mailbox();

  console.log('Building the app. The first start takes a minute or two.');
  const pageBuilder = startPageBuilder(data.pagesDirectory);
  const services = await openServices(settings, {
    mailer: mailbox,
    logger: createConsoleLogger(settings.LOG_LEVEL),
  });
  await bundleServer();
  const worker = await startWorker(services);
  if (!data.hasDemo) {
    await loadDemo(services, mailbox);
    await markDemoLoaded(services.db);
  }

  const server = await startServer(
    services,
    createDevPages(pageBuilder, mailbox),
  );
  // With PORT=0 the port is known only now.
  settings.PUBLIC_URL = getPublicUrl(settings, server.port);
  await pageBuilder.waitForBuild();
  printAddresses(settings.PUBLIC_URL);

  return async () => {
    pageBuilder.stop();
    await Promise.all([server.stop(0), worker.stop()]);
    await services.db.$client.end();
  };
});
