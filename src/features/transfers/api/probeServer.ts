import { z } from 'zod';
import type { ApiClient } from '../../../shared/api/apiClient';

/** Updates `api.connectivity`, which tells an outage from one failed transfer. Never rejects. */
export async function probeServer(api: ApiClient): Promise<void> {
  await api.request('GET', '/health', z.unknown()).catch(() => {});
}
