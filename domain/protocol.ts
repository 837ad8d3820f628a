/** Increment it for a change that a released app or server would misread. Additions need none. */
export const PROTOCOL = 2;

/** The app states its protocol in each request. A request without this header is not checked. */
export const PROTOCOL_HEADER = 'Circletake-Protocol';

export const PROTOCOL_MISMATCH_STATUS = 426;

type ProtocolMismatch = 'app_outdated' | 'server_outdated';

export function findProtocolMismatch(
  appProtocol: number,
  serverProtocol: number,
): ProtocolMismatch | null {
  if (appProtocol === serverProtocol) {
    return null;
  }
  return appProtocol > serverProtocol ? 'server_outdated' : 'app_outdated';
}

export const PROTOCOL_MISMATCH_MESSAGES: Record<ProtocolMismatch, string> = {
  app_outdated: 'This app is too old for the server. Update the app.',
  server_outdated:
    'The server is too old for this app. Ask its admin to update it.',
};
