import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { parseMediaGrant } from '../../../domain/mediaUrl';
import {
  sessionSchema,
  type Session,
  type User,
} from '../../../domain/schemas/auth';
import { i18n } from '../../i18n';
import type { TokenStore } from '../device/keyValueStores';
import { ApiClient, type Credentials } from './apiClient';
import { RequestError, toRequestError } from './requestError';

const accountSchema = sessionSchema.extend({ serverUrl: z.string() });

/** A session together with the server that issued it. */
export type Account = z.infer<typeof accountSchema>;

export interface SessionState {
  account: Account | null;
  /** The server refused the refresh token. The account's data stays, for the next sign-in. */
  isExpired: boolean;
}

/** Identifies one user on one server. It is the prefix of all their scopes in the record store. */
export function getAccountScope({ serverUrl, user }: Account): string {
  return `${encodeURIComponent(serverUrl)}/${user.id}`;
}

/** Version 1.0 stored a grant without a secret. An invalid token makes the first request renew both. */
function migrateAccount(account: Account): Account {
  return parseMediaGrant(account.mediaGrant).secret
    ? account
    : { ...account, accessToken: 'expired' };
}

function createSignedOutError(): RequestError {
  return new RequestError(401, 'unauthorized', i18n.t('errors.signedOut'));
}

/** Owns the stored tokens and their renewal. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({
    account: null,
    isExpired: false,
  }));
  private activeRefresh: Promise<void> | null = null;

  constructor(private readonly tokens: TokenStore) {}

  async restoreSession(): Promise<void> {
    const account = await this.readStoredAccount();
    this.store.setState({ account: account && migrateAccount(account) });
  }

  async startSession(serverUrl: string, session: Session): Promise<void> {
    const account = { ...session, serverUrl };
    await this.tokens.writeTokens(JSON.stringify(account));
    this.store.setState({ account, isExpired: false });
  }

  async updateUser(user: User): Promise<void> {
    // The stored tokens may be newer than ours, if another browser tab has rotated them.
    const account = await this.readStoredAccount();
    if (account?.user.id === user.id) {
      await this.startSession(account.serverUrl, { ...account, user });
    }
  }

  async clearSession(): Promise<void> {
    await this.tokens.clearTokens();
    this.store.setState({ account: null, isExpired: false });
  }

  /** Credentials that only ever yield the tokens of the account `accountScope`. */
  createCredentials(accountScope: string): Credentials {
    return {
      getToken: () => this.requireAccount(accountScope).accessToken,
      renewToken: async rejectedToken => {
        if (this.requireAccount(accountScope).accessToken !== rejectedToken) {
          return;
        }
        this.activeRefresh ??= this.refreshSession(accountScope).finally(() => {
          this.activeRefresh = null;
        });
        await this.activeRefresh;
      },
    };
  }

  private requireAccount(accountScope: string): Account {
    const { account, isExpired } = this.store.getState();
    if (!account || isExpired || getAccountScope(account) !== accountScope) {
      throw createSignedOutError();
    }
    return account;
  }

  private async readStoredAccount(): Promise<Account | null> {
    const stored = await this.tokens.readTokens();
    return accountSchema
      .nullable()
      .catch(null)
      .parse(JSON.parse(stored ?? 'null'));
  }

  private async refreshSession(accountScope: string): Promise<void> {
    const stored = await this.readStoredAccount();
    const { serverUrl, refreshToken } = this.requireAccount(accountScope);
    // False once the user has signed out, or signed in again, while the request was in flight.
    const isSameSession = (): boolean =>
      this.store.getState().account?.refreshToken === refreshToken;
    try {
      // Another browser tab has signed out, or signed in as someone else.
      if (!stored || getAccountScope(stored) !== accountScope) {
        throw createSignedOutError();
      }
      const session = await new ApiClient(serverUrl).request(
        'POST',
        '/auth/refresh',
        sessionSchema,
        { body: { refreshToken: stored.refreshToken } },
      );
      if (isSameSession()) {
        await this.startSession(serverUrl, session);
      }
    } catch (error) {
      if (isSameSession() && toRequestError(error).status === 401) {
        this.store.setState({ isExpired: true });
      }
      throw error;
    }
  }
}
