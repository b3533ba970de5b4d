import { isAwaitingAnalysis, type Audit, type Receipt, type SignIn } from '@shelf-audit/core';
import { delay } from 'es-toolkit';
import { PASSWORD } from './fixtures';
import { captureAt, sha256Of } from './shelves';

/** A signed-in client of a running server, over HTTP. */
export class Phone {
  private accessToken = '';

  /** `url` may be changed, to follow a restart or to use another API process. */
  constructor(public url: string) {}

  async signIn(email: string): Promise<this> {
    const credentials = { email, password: PASSWORD };
    this.accessToken = (await this.json<SignIn>('POST /auth/login', credentials)).accessToken;
    return this;
  }

  /** `request` is such as "GET /me". Bytes and streams are sent as they are, the rest as JSON. */
  send(request: string, payload?: unknown): Promise<Response> {
    const [method, path] = request.split(' ');
    const raw = payload instanceof Uint8Array || payload instanceof ReadableStream;
    return fetch(this.url + path, {
      method,
      headers: {
        authorization: `Bearer ${this.accessToken}`,
        'content-type': raw ? 'application/octet-stream' : 'application/json',
      },
      body: raw ? payload : JSON.stringify(payload),
      duplex: 'half',
    } as RequestInit);
  }

  async json<Reply>(request: string, payload?: unknown): Promise<Reply> {
    const reply = await this.send(request, payload);
    if (!reply.ok) throw new Error(`${request}: ${reply.status} ${await reply.text()}`);
    return (await reply.json()) as Reply;
  }

  async upload(capture: ReturnType<typeof captureAt>, photo: Buffer): Promise<Receipt> {
    await this.json('POST /captures', { ...capture, sha256: sha256Of(photo) });
    return this.json(`PUT /captures/${capture.id}/file`, photo);
  }

  /** Polls until the analysis has ended, one way or the other. */
  async result(id: string, everyMs = 200): Promise<Audit> {
    for (; ; await delay(everyMs)) {
      const audit = await this.json<Audit>(`GET /audits/${id}`);
      if (!isAwaitingAnalysis(audit.status)) return audit;
    }
  }
}
