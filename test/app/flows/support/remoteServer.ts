import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mapActors } from './mapActors';
import type { ServerHelpers } from './serveSeeds';

const replyHandlers = new Map();
let serverProcess;

async function callHelper(name: string, ...values) {
  const { result, error } = await new Promise<any>(resolve => {
    const id = replyHandlers.size;
    replyHandlers.set(id, resolve);
    serverProcess.send({ id, name, values });
  });
  if (error) {
    throw new Error(error);
  }
  return mapActors(result, actor =>
    Object.assign(Object.create(ACTOR_METHODS), actor),
  );
}

const ACTOR_METHODS = Object.fromEntries(
  ['get', 'post', 'patch', 'delete'].map(method => [
    method,
    function (...values) {
      return callHelper('callActor', this, method, ...values);
    },
  ]),
);

/** Calls the helpers of `serveSeeds.ts`. Jest cannot load the server, which is ES modules. */
export const server = new Proxy(
  {} as Record<keyof ServerHelpers, (...values) => Promise<any>>,
  {
    get:
      (_target, name: string) =>
      (...values) =>
        callHelper(name, ...values),
  },
);

export async function startRemoteServer() {
  serverProcess = fork(require.resolve('./serveSeeds.ts'), {
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
  });
  await once(serverProcess, 'message');
  serverProcess.on('message', reply => replyHandlers.get(reply.id)(reply));
}

export async function stopRemoteServer() {
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
}
