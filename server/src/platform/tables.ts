import { bigint, integer, pgTable, varchar } from 'drizzle-orm/pg-core';

/** The column names and order that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
