import { lazy, Suspense, type ReactNode } from 'react';
import { Screen } from '../../../shared/ui/Screen';
import { LoadingView } from '../components/LoadingView';
import type { SendFilesProps } from './SentFileList';

const SendFiles = lazy(async () => ({
  default: (await import('./SendFiles')).SendFiles,
}));

export function SendFilesScreen({
  bar,
  ...props
}: SendFilesProps & { bar: ReactNode }): ReactNode {
  return (
    <Screen>
      {bar}
      <Suspense fallback={<LoadingView />}>
        <SendFiles {...props} />
      </Suspense>
    </Screen>
  );
}
