import { sql, type Column, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Page } from '../../../domain/schemas/common';

// Keeps a page of drawings within the app's request timeout on a slow connection.
export const MAX_PAGE_BYTES = 1_000_000;

/** The rows that follow the row `cursorId` in the order (createdAt, id). */
export function matchAfterCursor(
  table: PgTable & Record<'id' | 'createdAt', Column>,
  cursorId: string | undefined,
  direction: 'asc' | 'desc',
): SQL | undefined {
  const operator = direction === 'asc' ? sql`>` : sql`<`;
  return cursorId
    ? sql`(${table.createdAt}, ${table.id}) ${operator} (
        select boundary.created_at, boundary.id from ${table} as boundary where boundary.id = ${cursorId})`
    : undefined;
}

/** `rows` must come from a query with a limit of `pageSize + 1`. */
export function toPage<Row extends { id: string }>(
  rows: Row[],
  pageSize: number,
): Page<Row> {
  const items = rows.slice(0, pageSize);
  const lastItem = rows.length > pageSize ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem?.id ?? null };
}

/** How many of `rows` fit a page of `pageSize` rows and about MAX_PAGE_BYTES. The first always does. */
export function countPageRows(
  rows: { sizeBytes: number }[],
  pageSize: number,
): number {
  let totalBytes = 0;
  const lastIndex = rows.findIndex(row => {
    totalBytes += row.sizeBytes;
    return totalBytes >= MAX_PAGE_BYTES;
  });
  return Math.min(pageSize, lastIndex === -1 ? rows.length : lastIndex + 1);
}
