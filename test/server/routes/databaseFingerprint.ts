import { memoize } from 'es-toolkit';

const buildFingerprintQuery = memoize(async pool => {
  const { rows } = await pool.query(`
    select format('select concat_ws('' '', %1$L, count(*), max(xmin::text::bigint)) as summary from %1$I', tablename) as text
    from pg_tables
    where schemaname = 'public' and tablename not in ('rate_limits', 'sign_in_challenges')`);
  // A named query is planned once for each connection.
  return {
    name: 'database_fingerprint',
    text: rows.map(row => row.text).join(' union all '),
  };
});

/** Changes whenever a row is inserted, updated or deleted. Counting failed attempts is not a change. */
export async function readDatabaseFingerprint({ db }) {
  const pool = db.$client;
  const { rows } = await pool.query(await buildFingerprintQuery(pool));
  return rows.map(row => row.summary).sort();
}
