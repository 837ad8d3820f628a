import './loadFont';
import { useEffect, useState, type ReactNode } from 'react';
import { buildShareLink, type ShareTarget } from '../domain/shareRules';
import { DeviceProviders } from '../src/app/DeviceProviders';
import { createBrowserDevice } from '../src/device/browser/createBrowserDevice';
import {
  parseInviteeEmail,
  parseShareTarget,
} from '../src/features/share-viewer/linkContext';
import { SharedLink } from '../src/features/share-viewer/SharedLink';
import { DeferredSheetProvider } from './DeferredSheetProvider';
import { renderPage } from './renderPage';
import { reuseCoverPoster } from './reuseCoverPoster';
import './shareCover.css';

const [, , token = ''] = location.pathname.split('/');
const inviteeEmail = parseInviteeEmail(
  new URLSearchParams(location.search).get('email'),
);

function readTarget(): ShareTarget | null {
  return parseShareTarget(
    Object.fromEntries(new URLSearchParams(location.search)),
  );
}

function readFolderId(): string | null {
  return history.state?.folderId ?? null;
}

/** Keeps the open asset in the address and the open folder in the history, for Back and reloads. */
function SharePage(): ReactNode {
  const [target, setTarget] = useState(readTarget);
  const [folderId, setFolderId] = useState(readFolderId);
  useEffect(() => {
    const restoreTarget = (): void => {
      setTarget(readTarget());
      setFolderId(readFolderId());
    };
    addEventListener('popstate', restoreTarget);
    return () => removeEventListener('popstate', restoreTarget);
  }, []);

  const changeTarget = (nextTarget: ShareTarget | null): void => {
    const url = buildShareLink(location.origin, token, nextTarget);
    if (nextTarget && !target) {
      history.pushState({ followsGallery: true, folderId }, '', url);
    } else if (!nextTarget && history.state?.followsGallery) {
      history.back();
    } else {
      history.replaceState(history.state, '', url);
    }
    setTarget(nextTarget);
  };

  const changeFolder = (nextFolderId: string | null): void => {
    history.pushState({ folderId: nextFolderId }, '');
    setFolderId(nextFolderId);
  };

  return (
    <SharedLink
      serverUrl={location.origin}
      token={token}
      inviteeEmail={inviteeEmail}
      target={target}
      onTargetChange={changeTarget}
      folderId={folderId}
      onFolderChange={changeFolder}
      onOpenAccount={() => location.assign('/app/account')}
    />
  );
}

renderPage(
  <DeferredSheetProvider>
    <DeviceProviders device={reuseCoverPoster(createBrowserDevice())}>
      <SharePage />
    </DeviceProviders>
  </DeferredSheetProvider>,
);
