import type { Services } from '../../platform/services';

/** Each process drops its whole cache this often, so no permission outlives its revocation by more. */
const ACCESS_CACHE_INTERVAL_MS = 2500;

/** Returns the cached result for `key`, or runs `load`. Keys start with the kind of their value. */
export type LoadCached = <Value>(
  key: string,
  load: () => Promise<Value>,
) => Promise<Value>;

const caches = new WeakMap<
  Services,
  { intervalIndex: number; loadCached: LoadCached }
>();

function createCache(): LoadCached {
  const results = new Map<string, Promise<unknown>>();
  return <Value>(key: string, load: () => Promise<Value>) => {
    let result = results.get(key);
    if (!result) {
      // A Drizzle query would run again each time that it is awaited.
      result = Promise.resolve(load());
      results.set(key, result);
      result.catch(() => results.delete(key));
    }
    return result as Promise<Value>;
  };
}

function getCurrentCache(services: Services): LoadCached {
  const intervalIndex = Math.floor(
    services.clock.now().getTime() / ACCESS_CACHE_INTERVAL_MS,
  );
  let cache = caches.get(services);
  if (cache?.intervalIndex !== intervalIndex) {
    cache = { intervalIndex, loadCached: createCache() };
    caches.set(services, cache);
  }
  return cache.loadCached;
}

/** A refusal, which is null, is checked again without the cache, so that new access applies at once. */
export async function checkCachedAccess<Result>(
  services: Services,
  checkAccess: (loadCached: LoadCached) => Promise<Result | null>,
): Promise<Result | null> {
  return (
    (await checkAccess(getCurrentCache(services))) ?? checkAccess(createCache())
  );
}
