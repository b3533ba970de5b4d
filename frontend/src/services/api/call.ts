import {
  endpoints,
  type Endpoint,
  type EndpointName,
  type RequestOf,
  type ResponseOf,
} from '@shelf-audit/core';
import { create, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { toFailure, unreachable } from './failure';

export const createTransport = (): AxiosInstance =>
  create({ timeout: 20_000, allowAbsoluteUrls: false });

/** Sends no token. */
export const anonymous = createTransport();

/** Makes one call of the endpoint table. A reply that does not fit its schema is not data. */
export async function callEndpoint<Name extends EndpointName>(
  transport: AxiosInstance,
  name: Name,
  request: RequestOf<Name>,
  config?: AxiosRequestConfig,
): Promise<ResponseOf<Name>> {
  const { method, url, response }: Endpoint = endpoints[name];
  const { params, query, body } = request as {
    params?: Record<string, string>;
    query?: object;
    body?: object;
  };
  const reply = await transport
    .request({
      method,
      url: url.replace(/:(\w+)/g, (_, key: string) => encodeURIComponent(params![key])),
      params: query,
      // Without a body, axios labels a POST as a form on phones, which the server refuses.
      data: body ?? (method === 'POST' ? {} : undefined),
      ...config,
    })
    .catch((error: unknown) => Promise.reject(toFailure(error)));

  const parsed = response.safeParse(reply.data);
  if (!parsed.success) throw unreachable(reply.status);
  return parsed.data as ResponseOf<Name>;
}
