import type { ApiClient } from '../../../shared/api/apiClient';

/**
 * Tells an outage from one failed transfer, and updates `api.connectivity`. Resolves to whether the
 * server is healthy and speaks this app's protocol.
 */
export function probeServer(api: ApiClient): Promise<boolean> {
  return api.checkProtocol().then(
    () => true,
    () => false,
  );
}
