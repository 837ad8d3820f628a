import {
  searchPageSchema,
  type SearchPage,
  type SearchQuery,
} from '../../../../domain/schemas/search';
import type { ApiClient } from '../../../shared/api/apiClient';

export function fetchSearchPage(
  api: ApiClient,
  query: SearchQuery,
  signal: AbortSignal,
): Promise<SearchPage> {
  return api.request('GET', '/search', searchPageSchema, {
    params: { ...query, includeComments: true },
    signal,
  });
}
