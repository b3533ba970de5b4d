import type { Problem } from '@shelf-audit/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { invalid, isDiskFull, Refusal, rootCause } from '../errors';

/** A refused connection, and PostgreSQL's classes for lost connections and shutdowns. */
const DATABASE_DOWN = /^(ECONNREFUSED|08...|57P0.)$/;
/** What PostgreSQL cannot store: a date in the year 0, or text with a NUL character. */
const UNSTORABLE = /^(22008|22009|22021|22P05)$/;

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const details = error.validation.map(({ instancePath, message = '' }) => ({
      path: instancePath.slice(1).replaceAll('/', '.'),
      message,
    }));
    const [{ path, message }] = details;
    // Our own messages are sentences. The library's need the field's name.
    return invalid(message.endsWith('.') || !path ? message : `${path}: ${message}`, details);
  }
  const { statusCode = 500 } = error;
  if (statusCode < 500)
    return new Refusal(statusCode, statusCode === 413 ? 'too_large' : 'invalid', error.message);

  const { code = '', message } = rootCause(error);
  if (isDiskFull(error))
    return new Refusal(507, 'disk_full', "The server's disk is full. Nothing was saved.");
  if (DATABASE_DOWN.test(code) || /connection (terminated|error)/i.test(message))
    return new Refusal(503, 'unavailable', 'The database cannot be reached. Try again shortly.');
  if (UNSTORABLE.test(code)) return invalid(`A value cannot be stored: ${message}.`);
  return new Refusal(500, 'internal', 'Something went wrong on the server. Try again.');
}

export function sendProblem(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, details } = asRefusal(error as FastifyError);
  const senderLeft = request.raw.readableAborted && !request.raw.complete;
  if (status >= 500 && !senderLeft) request.log.error({ err: error }, 'A request failed');
  if (status === 429)
    reply.header('retry-after', (details as { retryAfterSeconds: number }).retryAfterSeconds);
  const problem: Problem = { code, message, details, requestId: request.id };
  reply.removeHeader('content-disposition').code(status).type('application/json').send(problem);
}
