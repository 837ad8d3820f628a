import { openServices } from './openServices';
import { runUntilSignal } from './platform/processLifecycle';
import { parseSettings } from './platform/settings';
import { startWorker } from './startWorker';

await runUntilSignal(async () => {
  const services = await openServices(parseSettings(process.env));
  const worker = await startWorker(services);
  services.logger.info('worker started');
  return async () => {
    await worker.stop();
    await services.db.$client.end();
  };
});
