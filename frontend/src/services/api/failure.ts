import { problemSchema, type Problem } from '@shelf-audit/core';
import { isAxiosError } from 'axios';

/**
 * - `unreachable`: no reply, or one that is not our server's, such as a Wi-Fi login page.
 * - `busy`: our server could not do it now.
 * - `signed_out`, `forbidden`, `missing`: its 401, 403 and 404.
 * - `refused`: any other refusal. The same request will be refused again.
 * - `local`: something went wrong on the phone.
 */
export type FailureKind =
  'unreachable' | 'busy' | 'signed_out' | 'forbidden' | 'missing' | 'refused' | 'local';

/** `message` is fit to show to the user. */
export class ApiFailure extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string,
    readonly status?: number,
    readonly problem?: Problem,
  ) {
    super(message);
    this.name = 'ApiFailure';
  }

  /** The record is gone, or no longer the user's to see, so no copy of it may be shown. */
  get withdrawn(): boolean {
    return this.kind === 'forbidden' || this.kind === 'missing';
  }

  /** Trying again later may work. */
  get transient(): boolean {
    return this.kind === 'unreachable' || this.kind === 'busy';
  }
}

export const unreachable = (status?: number): ApiFailure =>
  new ApiFailure('unreachable', "Can't reach the server", status);

export const signedOut = (): ApiFailure =>
  new ApiFailure('signed_out', 'Sign in again to continue.');

const KIND_BY_STATUS: Record<number, FailureKind> = {
  401: 'signed_out',
  403: 'forbidden',
  404: 'missing',
  408: 'busy',
  429: 'busy',
};

function readProblem(body: unknown): Problem | undefined {
  const text = body instanceof ArrayBuffer ? new TextDecoder().decode(body) : body;
  try {
    return problemSchema.parse(typeof text === 'string' ? JSON.parse(text) : text);
  } catch {
    return undefined;
  }
}

/** Only our server's own error body counts as a refusal: a proxy or portal can send any status. */
export function failureFromReply(status: number, body: unknown): ApiFailure {
  const problem = readProblem(body);
  if (!problem) return unreachable(status);
  const kind = KIND_BY_STATUS[status] ?? (status >= 500 ? 'busy' : 'refused');
  return new ApiFailure(kind, problem.message, status, problem);
}

export function toFailure(error: unknown): ApiFailure {
  if (error instanceof ApiFailure) return error;
  if (isAxiosError(error))
    return error.response
      ? failureFromReply(error.response.status, error.response.data)
      : unreachable();
  return new ApiFailure('local', error instanceof Error ? error.message : 'Something went wrong.');
}
