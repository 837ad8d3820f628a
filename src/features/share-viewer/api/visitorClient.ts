import { ApiClient, type Credentials } from '../../../shared/api/apiClient';

/** A client that awaits `beforeRequest` ahead of every request, and fails when that does. */
export class VisitorClient extends ApiClient {
  constructor(
    serverUrl: string,
    credentials: Credentials,
    private readonly beforeRequest: () => Promise<void>,
  ) {
    super(serverUrl, credentials);
  }

  override async runWithToken<Result>(
    send: (token: string | undefined) => Promise<Result>,
  ): Promise<Result> {
    await this.beforeRequest();
    return super.runWithToken(send);
  }
}
