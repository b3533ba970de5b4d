import { endpoints, problemSchema, type Endpoint } from '@shelf-audit/core';
import { isNil, mapValues, omitBy } from 'es-toolkit';
import { HttpError, type Identifier } from 'react-admin';
import { generatePath } from 'react-router-dom';
import { z } from 'zod';
import { keepSession, readSession } from './session';

interface Parts {
  params?: Record<string, Identifier>;
  query?: object;
  /** A file goes as it is, anything else as JSON. */
  body?: unknown;
}
type Address = Pick<Endpoint, 'method' | 'url'>;

const fieldErrorsSchema = z.array(z.object({ path: z.string(), message: z.string() })).catch([]);

async function toError(response: Response): Promise<HttpError> {
  const problem = problemSchema.safeParse(await response.json().catch(() => null)).data;
  const message =
    problem?.message ?? `The server answered with status ${response.status}. Try again.`;
  // react-admin shows `errors` beside the fields that they name.
  const fields = fieldErrorsSchema
    .parse(problem?.details)
    .map((field) => [field.path, field.message]);
  return new HttpError(
    message,
    response.status,
    fields.length > 0 ? { errors: Object.fromEntries(fields) } : {},
  );
}

async function send(
  { method, url }: Address,
  { params, query = {}, body }: Parts,
): Promise<Response> {
  const search = String(
    new URLSearchParams(omitBy(query as Record<string, string>, isNil) as Record<string, string>),
  );
  const isFile = body instanceof Blob;
  const token = readSession()?.accessToken;
  return fetch(generatePath(url, params && mapValues(params, String)) + (search && `?${search}`), {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && {
        'content-type': isFile ? 'application/octet-stream' : 'application/json',
      }),
    },
    body: isFile ? body : JSON.stringify(body),
  }).catch(() => {
    throw new HttpError(
      isFile
        ? "Can't reach the server, or the file has changed since you chose it. Choose it again."
        : "Can't reach the server. Check your connection and try again.",
      0,
    );
  });
}

let renewal: Promise<void> | undefined;

/** Requests that are refused together share one refresh, as a refresh token works once. */
function renewSession(refreshToken: string): Promise<void> {
  renewal ??= call(endpoints.refresh, { body: { refreshToken } })
    .then(keepSession)
    .finally(() => (renewal = undefined));
  return renewal;
}

export async function request(address: Address, parts: Parts = {}): Promise<Response> {
  const sentWith = readSession();
  let response = await send(address, parts);
  if (response.status === 401 && sentWith && !address.url.startsWith('/auth/')) {
    if (readSession()?.accessToken === sentWith.accessToken)
      await renewSession(sentWith.refreshToken);
    response = await send(address, parts);
  }
  if (!response.ok) throw await toError(response);
  return response;
}

export const call = async <Called extends Endpoint>(
  endpoint: Called,
  parts?: Parts,
): Promise<z.output<Called['response']>> => (await request(endpoint, parts)).json();

export const fetchFile = async (url: string, query?: object): Promise<Blob> =>
  (await request({ method: 'GET', url }, { query })).blob();
