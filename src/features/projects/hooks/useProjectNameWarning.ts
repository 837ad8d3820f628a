import { useTranslation } from 'react-i18next';
import { toNameKey } from '../../../../domain/text';
import { useSyncState } from '../../../sync/syncContext';

export type NameWarningLookup = (record: {
  id: string;
  name: string;
}) => string | undefined;

/** The returned function warns of a name that another project of the workspace has. */
export function useProjectNameWarning(
  workspaceId: string | undefined,
): NameWarningLookup {
  const { t } = useTranslation('projects', { keyPrefix: 'duplicateName' });
  const projects = useSyncState(state => state.overview?.projects);
  return ({ id, name }) => {
    const duplicate = projects?.find(
      project =>
        project.workspaceId === workspaceId &&
        project.id !== id &&
        toNameKey(project.name) === toNameKey(name),
    );
    return duplicate && t(duplicate.archived ? 'archived' : 'active');
  };
}
