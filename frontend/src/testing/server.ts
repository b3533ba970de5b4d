import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { anonymous, http } from '@/services/api';

class Reply {
  constructor(
    readonly status: number,
    readonly data: unknown,
  ) {}
}

export const reply = (status: number, data: unknown) => new Reply(status, data);
export const problem = (status: number, message = 'Refused.') =>
  reply(status, { code: 'test', message, requestId: 'test' });
export const noNetwork = () => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK'));

type Handler = (request: InternalAxiosRequestConfig) => unknown;

/** Answers the app's requests from handlers such as `'GET /visits'`. Returns the requests made. */
export function standInServer(handlers: Record<string, Handler>): InternalAxiosRequestConfig[] {
  const requests: InternalAxiosRequestConfig[] = [];
  const adapter: AxiosAdapter = async (config) => {
    requests.push(config);
    const handler = handlers[`${config.method!.toUpperCase()} ${config.url}`];
    const answer = handler ? await handler(config) : problem(404, 'Not found.');
    const { status, data } = answer instanceof Reply ? answer : reply(200, answer);
    const response = { status, data, statusText: '', headers: {}, config };
    if (status >= 400) throw new AxiosError('Refused', undefined, config, null, response);
    return response;
  };
  http.defaults.adapter = anonymous.defaults.adapter = adapter;
  return requests;
}
