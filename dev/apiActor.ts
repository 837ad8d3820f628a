interface ApiReply<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

/** Calls the real HTTP API with one bearer token. For the demo, tests and benchmarks. */
export class ApiActor {
  constructor(
    readonly serverUrl: string,
    readonly token?: string,
  ) {}

  /** Resolves for every status. A `Uint8Array` body is sent as bytes, anything else as JSON. */
  async send<Body = any>(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<ApiReply<Body>> {
    const isBinary = body instanceof Uint8Array;
    const response = await fetch(this.serverUrl + path, {
      method,
      headers: {
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && {
          'Content-Type': isBinary
            ? 'application/octet-stream'
            : 'application/json',
        }),
        ...headers,
      },
      body: isBinary ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
    });
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: (isJson
        ? await response.json()
        : Buffer.from(await response.arrayBuffer())) as Body,
    };
  }

  get<Body = any>(path: string): Promise<Body> {
    return this.sendOrThrow('GET', path);
  }

  post<Body = any>(path: string, body?: unknown): Promise<Body> {
    return this.sendOrThrow('POST', path, body);
  }

  put<Body = any>(path: string, body: unknown): Promise<Body> {
    return this.sendOrThrow('PUT', path, body);
  }

  patch<Body = any>(path: string, body: unknown): Promise<Body> {
    return this.sendOrThrow('PATCH', path, body);
  }

  delete<Body = any>(path: string): Promise<Body> {
    return this.sendOrThrow('DELETE', path);
  }

  private async sendOrThrow<Body>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<Body> {
    const reply = await this.send<Body>(method, path, body);
    if (reply.status >= 300) {
      throw new Error(
        `${method} ${path} returned ${reply.status}: ${JSON.stringify(reply.body)}`,
      );
    }
    return reply.body;
  }
}
