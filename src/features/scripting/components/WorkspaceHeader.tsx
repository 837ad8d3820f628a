import type { ReactNode } from 'react';
import { useGoBack } from '../../../shared/navigation/useGoBack';
import { Header } from '../../../shared/ui/Header';
import { useSyncState } from '../../../sync/syncContext';

interface Props {
  title: string;
  workspaceId: string;
}

export function WorkspaceHeader({ title, workspaceId }: Props): ReactNode {
  const goBack = useGoBack();
  const workspace = useSyncState(({ overview }) =>
    overview?.workspaces.find(({ id }) => id === workspaceId),
  );
  return <Header title={title} subtitle={workspace?.name} onBack={goBack} />;
}
