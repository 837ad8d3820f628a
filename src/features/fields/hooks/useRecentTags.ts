import { z } from 'zod';
import { useViewer } from '../../../shared/api/viewerContext';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import { mergeRecentTags } from '../tagChoices';

const recentTagsSchema = z.array(z.string()).catch([]);

interface RecentTags {
  recentTags: string[];
  rememberTags: (tags: readonly string[]) => void;
}

export function getRecentTagsKey(
  storageScope: string,
  projectId: string,
): string {
  return `${storageScope}/recentTags/${projectId}`;
}

/** The tags that the viewer last added in a project on this device, newest first. */
export function useRecentTags(projectId: string): RecentTags {
  const { storageScope } = useViewer();
  const [recentTags, setRecentTags] = usePreference({
    key: getRecentTagsKey(storageScope, projectId),
    schema: recentTagsSchema,
  });
  return {
    recentTags,
    rememberTags: tags => setRecentTags(mergeRecentTags(recentTags, tags)),
  };
}
