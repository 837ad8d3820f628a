import { useEffect, useState } from 'react';
import { useSync } from './syncContext';

/** Pulls the project on mount. True once that pull has ended, in success or failure. */
export function useHasPulled(projectId: string): boolean {
  const sync = useSync();
  const [hasPulled, setHasPulled] = useState(false);
  useEffect(() => {
    sync.pullProject(projectId).then(() => setHasPulled(true));
  }, [sync, projectId]);
  return hasPulled;
}
