import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asset, Version } from '../../../../../domain/schemas/assets';
import type { Comment } from '../../../../../domain/schemas/comments';
import type { FrameTiming } from '../../../../../domain/schemas/media';
import { MAX_EDL_EVENTS } from '../../../../../domain/schemas/notes';
import { listEarlierVersions } from '../../../../../domain/versions';
import { Text } from '../../../../shared/ui/Text';
import { useNoteMappings } from '../../../changes/hooks/useCutMapping';
import { countMarkers } from '../../countMarkers';

interface Props {
  asset: Asset;
  version: Version;
  timeline: FrameTiming;
  notes: Comment[];
}

export function EdlLimitWarning({
  asset,
  version,
  timeline,
  notes,
}: Props): ReactNode {
  const { t } = useTranslation('versions');
  const notedVersions = listEarlierVersions(asset, version).filter(
    ({ versionId }) => notes.some(note => note.versionId === versionId),
  );
  const mappings = useNoteMappings(asset.projectId, notedVersions, version);
  const count = countMarkers(
    version,
    timeline,
    notes,
    new Map(mappings.map(entry => [entry.version.versionId, entry.mapping])),
  );
  return (
    count > MAX_EDL_EVENTS && (
      <Text size={13} color="needsReview">
        {t('notes.tooManyEvents', { count, limit: MAX_EDL_EVENTS })}
      </Text>
    )
  );
}
