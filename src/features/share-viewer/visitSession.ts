import { createStore } from 'zustand/vanilla';
import { coalesceByKey } from '../../../domain/coalesce';
import type { Visit } from '../../../domain/schemas/visits';
import { i18n } from '../../i18n';
import { ApiClient, type Credentials } from '../../shared/api/apiClient';
import { RequestError, toRequestError } from '../../shared/api/requestError';
import type { RecordStore } from '../../shared/device/recordStore';
import type {
  Preference,
  PreferenceStore,
} from '../../shared/preferences/preferenceStore';
import { CACHE_PREFIX } from '../../sync/dependencies';
import { readUnsentItems, type UnsentItem } from '../connection/unsentItems';
import {
  endVisit,
  fetchVisit,
  openVisit,
  saveGuestName,
  saveMailEnabled,
  verifyEmailCode,
} from './api/visitApi';
import { VisitorClient } from './api/visitorClient';
import { PlaybackReporter } from './playbackReporter';
import { getVisitPreference, type StoredVisit } from './storedVisit';

/** The `error.code` of a gate that the guest closed by signing out. */
export const SIGNED_OUT_CODE = 'signed_out';

/** Both `visit` and `error` are null until the first answer. */
interface VisitState {
  visit: Visit | null;
  error: RequestError | null;
  /** The edits and drafts that wait on this device behind a closed gate. */
  unsentItems: UnsentItem[];
}

interface VisitOptions {
  token: string;
  /** The signed-in account's client, or one with no credentials for a guest. */
  gateApi: ApiClient;
  /** For a signed-in visitor. A new invitee gives their name when a guest would. */
  saveAccountName?: (name: string) => Promise<void>;
  storageScope: string;
  preferences: PreferenceStore;
  records: RecordStore;
  clearImageCache(): Promise<void>;
}

/** One recipient's passage through one share's gate, and the credentials that it yields. */
export class VisitSession {
  readonly store = createStore<VisitState>(() => ({
    visit: null,
    error: null,
    unsentItems: [],
  }));
  readonly api: ApiClient;
  readonly playbackReporter: PlaybackReporter;
  private readonly preference: Preference<StoredVisit>;

  constructor(readonly options: VisitOptions) {
    this.preference = getVisitPreference(options.storageScope);
    const credentials: Credentials = {
      getToken: () => this.store.getState().visit?.visitToken ?? '',
      renewToken: () => this.renewVisit(),
    };
    this.api = new VisitorClient(options.gateApi.serverUrl, credentials, () =>
      this.sendGuestName(),
    );
    this.playbackReporter = new PlaybackReporter(
      this.api,
      options.preferences,
      options.storageScope,
    );
  }

  /** Never rejects: a failure becomes the state's `error`. */
  readonly openLink = coalesceByKey<void>(() =>
    this.passGate().catch(cause =>
      this.handleGateFailure(toRequestError(cause)),
    ),
  );

  /** Rejects for a wrong passcode, too many tries, or no connection. */
  async submitPasscode(passcode: string): Promise<void> {
    try {
      await this.passGate(passcode);
    } catch (cause) {
      const error = toRequestError(cause);
      if (!error.isRefusal || error.status === 400) {
        throw error;
      }
      await this.handleGateFailure(error);
    }
  }

  /** Loads the sender's edits. After a failure, the next reconnection calls it again. */
  readonly refreshVisit = coalesceByKey<void>(async () => {
    const visit = await fetchVisit(this.api).catch(() => null);
    if (visit && this.store.getState().visit) {
      await this.publishVisit(visit);
    }
  });

  /**
   * Works offline: the name reaches the server ahead of the next request. On a watermarked share it
   * is sent at once, and may be refused.
   */
  async setGuestName(guestName: string): Promise<void> {
    if (
      this.store.getState().visit?.watermark &&
      !this.options.saveAccountName
    ) {
      return this.adoptIdentity(await saveGuestName(this.api, guestName));
    }
    await this.updateStored({ guestName, isNameSent: false });
    const { visit } = this.store.getState();
    if (visit) {
      await this.publishVisit(visit);
    }
  }

  /** Adopts the name and author id that the address already has on another device. */
  async proveEmail(code: string): Promise<void> {
    await this.adoptIdentity(await verifyEmailCode(this.api, code));
  }

  async setMailEnabled(isEnabled: boolean): Promise<void> {
    await this.publishVisit(await saveMailEnabled(this.api, isEnabled));
  }

  /** Removes the guest's identity from this device. It works offline, where the server is not told. */
  async signOut(): Promise<void> {
    const { preferences, storageScope } = this.options;
    const { visitToken = '' } = this.readStored();
    this.playbackReporter.discardRanges();
    await this.closeGate(
      new RequestError(
        401,
        SIGNED_OUT_CODE,
        i18n.t('shareViewer:signedOut.title'),
      ),
    );
    await preferences.removeByPrefix(`${storageScope}/`);
    await endVisit(this.api.serverUrl, visitToken).catch(() => {});
  }

  private async passGate(passcode?: string): Promise<void> {
    const { gateApi, token } = this.options;
    const { visitToken } = this.readStored();
    const visit = await openVisit(gateApi, token, { passcode, visitToken });
    if (visit.author.authorName === null) {
      await this.updateStored({ isNameSent: false });
    }
    await this.publishVisit(visit);
  }

  private async renewVisit(): Promise<void> {
    if (this.store.getState().error?.code !== SIGNED_OUT_CODE) {
      await this.openLink();
    }
    const { error } = this.store.getState();
    if (error) {
      // Status 401 keeps queued edits waiting, where the gate's own status would refuse them.
      throw new RequestError(401, error.code, error.message);
    }
  }

  private async handleGateFailure(error: RequestError): Promise<void> {
    if (error.isRefusal) {
      await this.closeGate(error);
    } else if (!this.store.getState().visit) {
      const { lastVisit } = this.readStored();
      const expiresAt = lastVisit?.page.expiresAt;
      const isUsable =
        error.isUnreachable &&
        (!expiresAt || Date.parse(expiresAt) > Date.now());
      this.store.setState(
        lastVisit && isUsable ? { visit: lastVisit, error: null } : { error },
      );
    }
  }

  /** Deletes the share's cached records and pictures, and keeps the visitor's unsent work. */
  private async closeGate(error: RequestError): Promise<void> {
    const { records, storageScope } = this.options;
    this.store.setState({ visit: null, error });
    if (this.readStored().lastVisit) {
      await this.options.clearImageCache();
    }
    await this.updateStored({ lastVisit: undefined });
    await records.clearScopes(`${storageScope}/${CACHE_PREFIX}`);
    this.store.setState({
      unsentItems: await readUnsentItems(records, storageScope),
    });
  }

  private async adoptIdentity(visit: Visit): Promise<void> {
    await this.updateStored({
      guestName: visit.author.authorName ?? undefined,
      isNameSent: true,
    });
    await this.publishVisit(visit);
  }

  private async publishVisit(received: Visit): Promise<void> {
    const { guestName, isNameSent, lastVisit } = this.readStored();
    const authorName =
      guestName && !isNameSent ? guestName : received.author.authorName;
    const visit = { ...received, author: { ...received.author, authorName } };
    this.store.setState({ visit, error: null });
    if (lastVisit && !lastVisit.watermark && visit.watermark) {
      await this.options.clearImageCache();
    }
    await this.updateStored({ visitToken: visit.visitToken, lastVisit: visit });
  }

  private async sendGuestName(): Promise<void> {
    const { guestName, isNameSent } = this.readStored();
    if (!guestName || isNameSent) {
      return;
    }
    const { gateApi, saveAccountName } = this.options;
    const directApi = saveAccountName
      ? gateApi
      : new ApiClient(this.api.serverUrl, this.api.credentials);
    try {
      await (saveAccountName?.(guestName) ??
        saveGuestName(directApi, guestName));
      // The guest may have changed the name again during the request.
      await this.updateStored({
        isNameSent: this.readStored().guestName === guestName,
      });
    } finally {
      this.api.setOnline(directApi.connectivity.getState().isOnline);
    }
  }

  private readStored(): StoredVisit {
    return this.options.preferences.readValue(this.preference);
  }

  private updateStored(values: StoredVisit): Promise<void> {
    return this.options.preferences.writeValue(this.preference.key, {
      ...this.readStored(),
      ...values,
    });
  }
}
