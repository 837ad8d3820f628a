import { noop } from 'es-toolkit';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { LoadingView } from '../src/features/share-viewer/components/LoadingView';
import type { AdaptivePanelProps } from '../src/shared/ui/AdaptivePanel';
import { SheetPanelContext } from '../src/shared/ui/Sheet';

const panelImport = import('../src/shared/ui/AdaptivePanel');

/** Reports a failed import only once a sheet is opened. */
function PendingPanel(): ReactNode {
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    panelImport.catch(showBoundary);
  }, [showBoundary]);
  return <LoadingView />;
}

/** Not `lazy`, which suspends even for a loaded module, and so delays the first sheet by 300 ms. */
export function DeferredSheetProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [Panel, setPanel] = useState<ComponentType<AdaptivePanelProps>>(
    () => PendingPanel,
  );
  useEffect(() => {
    panelImport.then(
      ({ AdaptivePanel }) => setPanel(() => AdaptivePanel),
      noop,
    );
  }, []);
  return <SheetPanelContext value={{ Panel }}>{children}</SheetPanelContext>;
}
