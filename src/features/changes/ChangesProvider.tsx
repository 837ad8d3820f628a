import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { ChangeNavigator } from './changeNavigator';
import { ChangesContext, type ChangesTarget } from './changesContext';
import { useBaseline } from './hooks/useBaseline';
import { useChangeItems } from './hooks/useChangeItems';
import { useKeepShot } from './hooks/useKeepShot';

/** The changes of the version in one open Player. */
export function ChangesProvider({
  asset,
  playback,
  compared,
  children,
}: ChangesTarget & { children: ReactNode }): ReactNode {
  const { controller, version } = playback;
  const olderController = compared?.playback.controller;
  const choice = {
    ...useBaseline(asset, version),
    ...(compared && {
      baseline: compared.playback.version,
      selectBaseline: compared.selectVersion,
    }),
  };
  const changes = useChangeItems(
    asset?.projectId ?? '',
    choice.baseline,
    version,
  );
  const navigator = useMemo(
    () => new ChangeNavigator(controller, olderController),
    [controller, olderController],
  );
  const { result } = changes.status;
  useLayoutEffect(() => () => navigator.stopSkipping(), [navigator, result]);
  useKeepShot(asset, controller);

  return (
    <ChangesContext
      value={{ asset, playback, compared, navigator, ...choice, ...changes }}
    >
      {children}
    </ChangesContext>
  );
}
