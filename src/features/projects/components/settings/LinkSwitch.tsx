import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { cacheKeys } from '../../../../shared/api/cacheKeys';
import { useApi } from '../../../../shared/api/viewerContext';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { ToggleRow } from '../../../../shared/ui/Toggle';
import { fetchShareCounts } from '../../api/closingApi';

interface Props {
  projectId: string;
  /** `archive` shows before the links are counted, since it is on by default. */
  purpose: 'archive' | 'revoke' | 'restore';
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** Asks whether a change to a project also applies to its links, unless it has none. */
export function LinkSwitch({
  projectId,
  purpose,
  ...toggleProps
}: Props): ReactNode {
  const { t } = useTranslation('projects', { keyPrefix: 'links' });
  const api = useApi();
  const { data } = useQuery({
    queryKey: [...cacheKeys.shares, 'counts', projectId],
    queryFn: () => fetchShareCounts(api, projectId),
    gcTime: 0,
  });
  const count = purpose === 'restore' ? data?.restorableCount : data?.liveCount;
  if (count === 0 || (count === undefined && purpose !== 'archive')) {
    return null;
  }
  return (
    <RowGroup flat>
      <ToggleRow
        {...toggleProps}
        icon={purpose === 'restore' ? 'link' : 'link-off'}
        label={t(`${purpose}.label`)}
        description={
          count === undefined
            ? undefined
            : t(`${purpose}.description`, { count })
        }
      />
    </RowGroup>
  );
}
