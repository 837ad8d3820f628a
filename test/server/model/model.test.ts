import { range } from 'es-toolkit';
import { onTestFailed, test } from 'vitest';
import { DISPATCH_ACTIVITIES_JOB } from '../../../server/src/features/activity/recordActivity';
import { sendPendingMail } from '../../../server/src/features/notifications/sendPendingMail';
import { pendingMails } from '../../../server/src/features/notifications/tables';
import { JOBS } from '../../../server/src/features/registry';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createWorld, type Action, type World } from './world';

// Each file in actions/ exports `actions`, and each file in checks/ exports `check`.
const ACTIONS = Object.values(
  import.meta.glob<Action[]>('./actions/*.ts', {
    eager: true,
    import: 'actions',
  }),
).flat();
const CHECKS = Object.values(
  import.meta.glob<(world: World) => Promise<void>>('./checks/*.ts', {
    eager: true,
    import: 'check',
  }),
);

const SEEDS = (process.env.MODEL_SEEDS ?? '1,2').split(',').map(Number);
const STEP_COUNT = 70;
// All steps together take less time than one offer to undo, so only an action ends that.
const STEP_DURATION_MS = 100;

const server = setUpTestServer({ environment: { WORKER: 'off' } });

async function runRandomAction(world: World): Promise<string> {
  const candidates = ACTIONS.flatMap(action =>
    range(action.getWeight(world.model)).map(() => action),
  );
  return (
    (await world.pickItem(candidates).run(world)) ?? runRandomAction(world)
  );
}

/** Does the worker's part, without waiting for digests to gather. */
async function deliverNotifications({ studio }: World) {
  const dispatchJob = JOBS.find(
    ({ name }) => name === DISPATCH_ACTIVITIES_JOB.name,
  );
  await dispatchJob.run(server.services, { projectId: studio.project.id });
  for (const { notificationId } of await server.db
    .select()
    .from(pendingMails)) {
    await sendPendingMail(server.services, notificationId);
  }
}

test.each(SEEDS)(
  'every viewer gets what the model allows, after each step (seed %i)',
  async seed => {
    const world = await createWorld(server, seed);
    const steps: string[] = [];
    onTestFailed(() => console.error(`Seed ${seed}:\n${steps.join('\n')}`));
    while (steps.length < STEP_COUNT) {
      world.model.nowMs += STEP_DURATION_MS;
      steps.push(await runRandomAction(world));
      await deliverNotifications(world);
      await Promise.all(CHECKS.map(check => check(world)));
    }
  },
);
