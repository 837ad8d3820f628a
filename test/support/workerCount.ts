import { availableParallelism } from 'node:os';

/**
 * The workers of one suite. `npm test` runs two suites at once, and each worker holds a connection
 * pool, of which PostgreSQL's default limit admits four.
 */
export const WORKER_COUNT = availableParallelism() >= 4 ? 2 : 1;
