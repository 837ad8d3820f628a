import { expect, test } from 'vitest';
import { z } from 'zod';
import { parseMediaGrant } from '../../domain/mediaUrl';
import { signValue } from '../../server/src/platform/signing';
import { ApiClient } from '../../src/shared/api/apiClient';
import {
  getAccountScope,
  SessionManager,
} from '../../src/shared/api/sessionManager';
import { createMemoryTokenStore } from '../support/memoryStores';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser } from '../support/studio';

const server = setUpTestServer({ environment: { WORKER: 'off' } });

test('a session that version 1.0 stored gets a signing grant with its first request', async () => {
  const { session } = await createUser(server);
  const { credentialId } = parseMediaGrant(session.mediaGrant);
  const account = {
    ...session,
    serverUrl: server.url,
    mediaGrant: signValue(server.variables.SECRET, 'media-grant', credentialId),
  };
  const tokens = createMemoryTokenStore();
  await tokens.writeTokens(JSON.stringify(account));

  const sessionManager = new SessionManager(tokens);
  await sessionManager.restoreSession();
  const credentials = sessionManager.createCredentials(
    getAccountScope(account),
  );
  await new ApiClient(server.url, credentials).request(
    'GET',
    '/overview',
    z.unknown(),
  );

  expect(sessionManager.store.getState().account.mediaGrant).toBe(
    session.mediaGrant,
  );
});
