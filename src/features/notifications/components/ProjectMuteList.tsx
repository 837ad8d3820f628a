import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLimitedList } from '../../../shared/hooks/useLimitedList';
import { MediaThumbnail } from '../../../shared/ui/MediaThumbnail';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { ToggleRow } from '../../../shared/ui/Toggle';
import { useSyncState } from '../../../sync/syncContext';
import { useProjectsByName } from '../../../sync/useProjectsByName';
import type { PreferenceChange } from '../preferenceChange';

const THUMBNAIL_SIZE = { width: 52, height: 34, marginVertical: 8 };

interface Props {
  mutedProjectIds: string[];
  onChange: (change: PreferenceChange) => void;
}

export function ProjectMuteList({
  mutedProjectIds,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation('notifications', { keyPrefix: 'settings' });
  const workspaces = useSyncState(state => state.overview?.workspaces);
  const projects = useProjectsByName();
  const { visibleItems, moreButton } = useLimitedList(projects);
  if (!workspaces || projects.length === 0) {
    return null;
  }
  return (
    <RowGroup title={t('mute')} footnote={t('muteFootnote')}>
      {visibleItems.map(({ id, name, thumbKey, workspaceId }) => (
        <ToggleRow
          key={id}
          label={name}
          aria-label={t('muteProject', { name })}
          description={
            workspaces.length > 1
              ? workspaces.find(workspace => workspace.id === workspaceId)?.name
              : undefined
          }
          leading={
            <MediaThumbnail
              thumbKey={thumbKey}
              kind="video"
              style={THUMBNAIL_SIZE}
            />
          }
          checked={mutedProjectIds.includes(id)}
          onChange={muted => onChange({ projectId: id, muted })}
        />
      ))}
      {moreButton}
    </RowGroup>
  );
}
