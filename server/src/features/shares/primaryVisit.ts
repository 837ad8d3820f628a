import { and, eq, isNull } from 'drizzle-orm';
import type { Executor } from '../../platform/database';
import { shares, shareVisits, type VisitRow } from './tables';

/** The project's first visit whose guest proved `email`. */
export async function findPrimaryVisit(
  executor: Executor,
  projectId: string,
  email: string,
): Promise<VisitRow | undefined> {
  const [row] = await executor
    .select({ visit: shareVisits })
    .from(shareVisits)
    .innerJoin(shares, eq(shares.id, shareVisits.shareId))
    .where(
      and(
        eq(shareVisits.guestEmail, email),
        isNull(shareVisits.primaryVisitId),
        eq(shares.projectId, projectId),
      ),
    );
  return row?.visit;
}
