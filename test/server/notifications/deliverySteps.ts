import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import type { ApiActor } from '../../../dev/apiActor';
import type { Notification } from '../../../domain/schemas/notifications';
import { findViewer } from '../../../server/src/features/access/tokens';
import { recordActivity } from '../../../server/src/features/activity/recordActivity';
import { activities } from '../../../server/src/features/activity/tables';
import { sendPendingMail } from '../../../server/src/features/notifications/sendPendingMail';
import {
  notifications,
  pendingMails,
} from '../../../server/src/features/notifications/tables';
import type { Studio, TestUser } from '../../support/studio';
import type { TestServer } from '../../support/testServer';

export const MINUTE_MS = 60_000;

export async function waitForDelivery({ db }: TestServer) {
  await expect.poll(() => db.$count(activities), { interval: 10 }).toBe(0);
}

/** The feed once all recorded activity has been delivered. */
export async function readFeed(
  server: TestServer,
  user: ApiActor,
  channel = 'inApp',
): Promise<Notification[]> {
  await waitForDelivery(server);
  return (await user.get(`/notifications?channel=${channel}`)).items;
}

/** Runs the user's delayed mail jobs, all at once, as if `elapsedMs` had passed. */
export async function runMailJobs(
  server: TestServer,
  user: TestUser,
  elapsedMs = 6 * MINUTE_MS,
) {
  await waitForDelivery(server);
  const rows = await server.db
    .select({ id: notifications.id })
    .from(pendingMails)
    .innerJoin(notifications, eq(notifications.id, pendingMails.notificationId))
    .where(eq(notifications.userId, user.id));
  server.clock.offsetMs += elapsedMs;
  await Promise.all(rows.map(({ id }) => sendPendingMail(server.services, id)));
}

/** All of the user's mail once `runMailJobs` has run. */
export async function readMails(
  server: TestServer,
  user: TestUser,
  elapsedMs?: number,
) {
  await runMailJobs(server, user, elapsedMs);
  return server.mailbox.mails.filter(({ to }) => to === user.email);
}

export async function recordShareView(
  { server, project }: Studio,
  { shareId, visitId },
) {
  const { db, clock } = server.services;
  const viewer = await findViewer(server.services, {
    kind: 'visitor',
    id: visitId,
  });
  await db.transaction(tx =>
    recordActivity({ tx, projectId: project.id, now: clock.now() }, viewer, {
      type: 'share_view',
      shareId,
    }),
  );
}
