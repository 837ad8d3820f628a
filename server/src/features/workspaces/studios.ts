import { buffer } from 'node:stream/consumers';
import { eq } from 'drizzle-orm';
import type { Studio } from '../../../../domain/schemas/studios';
import { getOnlyRow, type Executor } from '../../platform/database';
import type { Letterhead } from '../../platform/letterhead';
import type { Services } from '../../platform/services';
import type { Storage } from '../../platform/storage/storage';
import { projects } from '../projects/tables';
import { workspaces } from './tables';

/** The uploaded source is deleted once the image is made. */
export function getLogoKeys(
  logoId: string,
): Record<'prefix' | 'imageKey' | 'sourceKey', string> {
  const prefix = `logos/${logoId}`;
  return {
    prefix,
    imageKey: `${prefix}/logo.png`,
    sourceKey: `${prefix}/source`,
  };
}

/** The workspace that owns the project. It does not check access. */
export async function getStudio(
  executor: Executor,
  projectId: string,
): Promise<Studio> {
  return getOnlyRow(
    await executor
      .select({ name: workspaces.name, logo: workspaces.logo })
      .from(projects)
      .innerJoin(workspaces, eq(workspaces.id, projects.workspaceId))
      .where(eq(projects.id, projectId)),
  );
}

export async function loadLetterhead(
  storage: Storage,
  { name, logo }: Studio,
): Promise<Letterhead> {
  if (!logo) {
    return { name, logo };
  }
  const body = await storage.readObject(getLogoKeys(logo.id).imageKey);
  return { name, logo: { ...logo, png: await buffer(body) } };
}

/** Inside a transaction, pass it as `executor`. */
export async function loadProjectLetterhead(
  { db, storage }: Services,
  projectId: string,
  executor: Executor = db,
): Promise<Letterhead> {
  return loadLetterhead(storage, await getStudio(executor, projectId));
}
