import { fileURLToPath } from 'node:url';
import { createStaticPages } from './features/pages/staticPages';
import { openServices } from './openServices';
import { runUntilSignal } from './platform/processLifecycle';
import { parseSettings } from './platform/settings';
import { startServer } from './startServer';
import { startWorker } from './startWorker';

const WEB_BUILD_DIRECTORY = fileURLToPath(
  new URL('../../dist/web', import.meta.url),
);

await runUntilSignal(async () => {
  const services = await openServices(parseSettings(process.env));
  const server = await startServer(
    services,
    createStaticPages(WEB_BUILD_DIRECTORY),
  );
  const worker =
    services.settings.WORKER === 'on' ? await startWorker(services) : null;
  services.logger.info({ port: server.port }, 'server listening');
  return async () => {
    await Promise.all([server.stop(), worker?.stop()]);
    await services.db.$client.end();
  };
});
