import { randomUUID } from 'node:crypto';
import { ApiActor } from '../../dev/apiActor';
import type { Share } from '../../domain/schemas/shares';
import type { Visit } from '../../domain/schemas/visits';
import { shares } from '../../server/src/features/shares/tables';
import type { Studio } from './studio';

export function createShare(
  { admin, project }: Studio,
  assets: { id: string }[],
  settings: object = {},
) {
  return admin.post<Share>('/shares', {
    projectId: project.id,
    assetIds: assets.map(asset => asset.id),
    title: 'Round 1',
    ...settings,
  });
}

/** Inserts a share with no assets for each of `seeds`, which are in newest-first order. */
export function seedShares(
  { server, project }: Studio,
  seeds: Partial<typeof shares.$inferInsert>[],
) {
  const nowMs = Date.now();
  return server.services.db
    .insert(shares)
    .values(
      seeds.map((seed, index) => ({
        projectId: project.id,
        token: randomUUID(),
        title: `Round ${index + 1}`,
        revision: 0,
        createdAt: new Date(nowMs - index),
        ...seed,
      })),
    )
    .returning();
}

export function requestVisit(
  caller: ApiActor,
  { token }: { token: string },
  body: object = {},
  headers: Record<string, string> = {},
) {
  return caller.send('POST', `/share-links/${token}/visits`, body, headers);
}

/** Passes the gate as `caller`, and returns the visitor. */
export async function openVisit(
  caller: ApiActor,
  { token }: { token: string },
  body: object = {},
) {
  const visit = await caller.post<Visit>(`/share-links/${token}/visits`, body);
  return Object.assign(new ApiActor(caller.serverUrl, visit.visitToken), visit);
}

export async function openNamedVisit(
  caller: ApiActor,
  share: { token: string },
  guestName: string,
  body: object = {},
) {
  const guest = await openVisit(caller, share, body);
  await guest.patch('/visit', { guestName });
  return guest;
}
