import { useEffect, useState, type ReactNode } from 'react';
import { buildShareLink, type ShareTarget } from '../domain/shareRules';
import { DeviceShell } from '../src/app/DeviceShell';
import { createBrowserDevice } from '../src/device/browser/createBrowserDevice';
import {
  parseInviteeEmail,
  parseShareTarget,
} from '../src/features/share-viewer/linkContext';
import { SharedLink } from '../src/features/share-viewer/SharedLink';
import { renderPage } from './renderPage';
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

/** Keeps the open asset in the address, so that Back returns to the gallery and a reload to the asset. */
function SharePage(): ReactNode {
  const [target, setTarget] = useState(readTarget);
  useEffect(() => {
    const restoreTarget = (): void => setTarget(readTarget());
    addEventListener('popstate', restoreTarget);
    return () => removeEventListener('popstate', restoreTarget);
  }, []);

  const changeTarget = (nextTarget: ShareTarget | null): void => {
    const url = buildShareLink(location.origin, token, nextTarget);
    if (nextTarget && !target) {
      history.pushState({ followsGallery: true }, '', url);
    } else if (!nextTarget && history.state?.followsGallery) {
      history.back();
    } else {
      history.replaceState(history.state, '', url);
    }
    setTarget(nextTarget);
  };

  return (
    <SharedLink
      serverUrl={location.origin}
      token={token}
      inviteeEmail={inviteeEmail}
      target={target}
      onTargetChange={changeTarget}
      onOpenAccount={() => location.assign('/app/account')}
    />
  );
}

renderPage(
  <DeviceShell device={createBrowserDevice()}>
    <SharePage />
  </DeviceShell>,
);
