import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';
import { openServices } from '../../server/src/openServices';
import { parseSettings } from '../../server/src/platform/settings';
import { createTestEnvironment } from './testServer';

export async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Runs an entry of `npm run build` as a child process, and resolves once it is ready. */
export async function spawnBuiltEntry(
  entry: 'server' | 'worker',
  variables: Record<string, string>,
  commandPrefix: string[] = [],
) {
  const [command = '', ...args] = [...commandPrefix, process.execPath];
  const child = spawn(command, [...args, `server/dist/${entry}.js`], {
    env: { ...process.env, ...variables, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const logLines: string[] = [];
  await new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      logLines.push(line);
      if (/server listening|worker started/.test(line)) {
        resolve();
      }
    });
    exited.then(([code]) =>
      reject(new Error(`${entry} exited with code ${code}`)),
    );
  });
  return {
    pid: child.pid,
    logLines,
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

export type ProductionServer = Awaited<
  ReturnType<typeof startProductionServer>
>;

/** The built server on a new database. `services` is this process's own connection, for seeding. */
export async function startProductionServer(
  overrides: Record<string, string> = {},
) {
  const environment = await createTestEnvironment({ isEmpty: true });
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const variables = {
    ...environment.variables,
    PORT: String(port),
    PUBLIC_URL: url,
    ...overrides,
  };
  const child = await spawnBuiltEntry('server', variables);
  const services = await openServices(parseSettings(variables));
  return {
    url,
    services,
    variables,
    child,
    async stop() {
      await child.stop();
      await services.db.$client.end();
      await environment.remove();
    },
  };
}
