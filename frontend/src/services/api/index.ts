import { endpoints, type EndpointName, type RequestOf, type ResponseOf } from '@shelf-audit/core';
import type { AxiosRequestConfig } from 'axios';
import { mapValues } from 'es-toolkit';
import { callEndpoint } from './call';
import { http } from './http';

export { anonymous, callEndpoint } from './call';
export { ApiFailure, failureFromReply, toFailure, unreachable } from './failure';
export { refreshAccess } from './refresh';
export { http };

type Call<Name extends EndpointName> = keyof RequestOf<Name> extends never
  ? (request?: RequestOf<Name>, config?: AxiosRequestConfig) => Promise<ResponseOf<Name>>
  : (request: RequestOf<Name>, config?: AxiosRequestConfig) => Promise<ResponseOf<Name>>;

/**
 * One typed function for each endpoint, as the signed-in user: `api.getAudit({ params: { id } })`.
 * The second argument goes to axios, for a `signal`, a `timeout` or raw `data`.
 */
export const api = mapValues(
  endpoints,
  (_, name) =>
    (request = {}, config?: AxiosRequestConfig) =>
      callEndpoint(http, name, request, config),
) as { [Name in EndpointName]: Call<Name> };
