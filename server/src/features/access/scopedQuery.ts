import { sql, type Placeholder } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import {
  definePreparedQuery,
  UNNAMED_STATEMENT,
  type Executor,
} from '../../platform/database';
import { hashValue } from '../../platform/signing';
import type { ProjectAccess } from './projectAccess';

/** The part of a `ProjectAccess` that row filters read. */
export interface RowScope extends Pick<ProjectAccess, 'role' | 'permissions'> {
  project: { id: string | Placeholder };
  viewer: { share: { id: string | Placeholder } | null };
}

type PlaceholderValues = Record<string, unknown>;

interface PreparableQuery<Result> {
  prepare(name: string): {
    execute(values: PlaceholderValues): Promise<Result>;
  };
}

function toPlaceholderScope({ role, permissions, viewer }: RowScope): RowScope {
  return {
    role,
    permissions,
    project: { id: sql.placeholder('projectId') },
    viewer: { share: viewer.share && { id: sql.placeholder('shareId') } },
  };
}

/**
 * `definePreparedQuery` for a query with row filters. Its SQL is built once for each kind of access.
 * With a `name`, PostgreSQL also keeps its plan, which suits a lookup by one id.
 */
export function defineScopedQuery<Result>(
  buildQuery: (executor: Executor, scope: RowScope) => PreparableQuery<Result>,
  name?: string,
): (
  executor: Executor,
  access: ProjectAccess,
  values: PlaceholderValues,
) => Promise<Result> {
  const getScopedQueries = definePreparedQuery(executor =>
    memoize(
      (scope: RowScope) =>
        buildQuery(executor, scope).prepare(
          name ? `${name}_${hashValue(scope)}` : UNNAMED_STATEMENT,
        ),
      { getCacheKey: scope => JSON.stringify(scope) },
    ),
  );
  return (executor, access, values) => {
    const getQuery = getScopedQueries(executor);
    return getQuery(toPlaceholderScope(access)).execute({
      ...values,
      projectId: access.project.id,
      shareId: access.viewer.share?.id,
    });
  };
}
