import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { toSearchKey } from '../../../../domain/text';
import { useViewer } from '../../../shared/api/viewerContext';
import { usePreference } from '../../../shared/preferences/preferenceStore';

const MAX_RECENT_SEARCHES = 10;
const recentSearchesSchema = z.array(z.string()).catch([]);

interface RecentSearches {
  queries: string[];
  rememberQuery: (query: string) => void;
  clearQueries: () => void;
}

export function useRecentSearches(): RecentSearches {
  const { storageScope } = useViewer();
  const [queries, setQueries] = usePreference({
    key: `${storageScope}/recentSearches`,
    schema: recentSearchesSchema,
  });
  return {
    queries,
    rememberQuery: query =>
      setQueries(
        uniqBy([query.trim(), ...queries].filter(Boolean), text =>
          toSearchKey(text),
        ).slice(0, MAX_RECENT_SEARCHES),
      ),
    clearQueries: () => setQueries([]),
  };
}
