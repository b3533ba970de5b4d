import { capitalize } from 'es-toolkit';

/** A refusal whose message is fit to show to the user. The API sends it as a `Problem`. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: unknown,
  ) {
    super(message);
  }
}

export const invalid = (message: string, details?: unknown): Refusal =>
  new Refusal(400, 'invalid', message, details);

export const forbidden = (message = 'You do not have access to this.'): Refusal =>
  new Refusal(403, 'forbidden', message);

export const notFound = (what: string): Refusal =>
  new Refusal(404, 'not_found', `${capitalize(what)} not found.`);

export const conflict = (code: string, message: string): Refusal => new Refusal(409, code, message);

export function tooLarge(maxBytes: number): Refusal {
  const limit = maxBytes < 2 ** 20 ? `${maxBytes / 2 ** 10} KB` : `${maxBytes / 2 ** 20} MB`;
  return new Refusal(413, 'too_large', `The file is larger than the limit of ${limit}.`);
}

/** The only row of a look-up. */
export function found<Row>(rows: Row[], what: string): Row {
  if (rows.length === 0) throw notFound(what);
  return rows[0];
}

/** The error behind any wrappers. A failed query's wrapper quotes its values, so log only this. */
export const rootCause = (error: unknown): NodeJS.ErrnoException =>
  error instanceof Error && error.cause instanceof Error
    ? rootCause(error.cause)
    : (error as NodeJS.ErrnoException);

/** From the file system, or PostgreSQL's `disk_full`. */
export const isDiskFull = (error: unknown): boolean =>
  /^(ENOSPC|EDQUOT|53100)$/.test(rootCause(error).code ?? '');
