import type { SignIn } from '@shelf-audit/core';
import { BASE_URL, PASSWORD } from './settings';

async function send(route: string, body?: Buffer | object, token?: string): Promise<Response> {
  const [method, url] = route.split(' ');
  const raw = Buffer.isBuffer(body);
  const reply = await fetch(BASE_URL + url, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': raw ? 'application/octet-stream' : 'application/json' }),
    },
    body: raw ? new Uint8Array(body) : body && JSON.stringify(body),
  });
  if (!reply.ok) throw new Error(`${route} answered ${reply.status}: ${await reply.text()}`);
  return reply;
}

/** Calls the API as a user, to arrange what a test starts from: `call('GET /me')`. */
export async function apiAs(email: string) {
  const reply = await send('POST /auth/login', { email, password: PASSWORD });
  const { accessToken, user } = (await reply.json()) as SignIn;
  return {
    user,
    call: async <Reply>(route: string, body?: Buffer | object) =>
      (await (await send(route, body, accessToken)).json()) as Reply,
    download: async (url: string) =>
      Buffer.from(await (await send(`GET ${url}`, undefined, accessToken)).arrayBuffer()),
  };
}

export type Api = Awaited<ReturnType<typeof apiAs>>;
