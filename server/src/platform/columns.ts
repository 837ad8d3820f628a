import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- Drizzle infers row types from these builders. */

export const createIdColumn = () => uuid().primaryKey().defaultRandom();

export const createTimestampColumn = () =>
  timestamp({ withTimezone: true, precision: 3 });

/** The project revision that last changed the row. */
export const createRevisionColumn = () => bigint({ mode: 'number' }).notNull();
