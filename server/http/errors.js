import { invalid, notFound, Refusal, unavailable } from '../platform/errors.js';

// The connection classes of PostgreSQL's error codes, a full or failing disk, and the network's own codes.
const OUTAGE_CODE = /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT|EIO|ENOSPC|EDQUOT)/;
// node-postgres gives a lost or overdue connection no code.
const OUTAGE_MESSAGE = /^(Connection terminated|Client has encountered a connection error|timeout exceeded)/;
const CODES = { 413: 'too_large', 415: 'unsupported_type' };

/** The first problem of each field, from zod's issues. */
export function fieldsOf(issues) {
  const problems = issues.flatMap(({ code, keys, path, message }) =>
    code === 'unrecognized_keys'
      ? keys.slice(0, 5).map((key) => [key.slice(0, 50), 'This field is not known.'])
      : [[String(path[0] ?? 'body'), message]],
  );
  return Object.fromEntries(problems.reverse());
}

/** What to tell the client about anything thrown. Our own faults are logged and not described. */
export function toRefusal(error, log) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 404) return notFound();
  if (error.statusCode < 500) {
    return new Refusal(error.statusCode, CODES[error.statusCode] ?? 'invalid', error.message);
  }
  log.error({ err: error }, 'request failed');
  return OUTAGE_CODE.test(error.code) || OUTAGE_MESSAGE.test(error.message)
    ? unavailable('The service is briefly unavailable. Please try again.')
    : new Refusal(500, 'internal', 'Something went wrong on our side.');
}

export function sendError(error, request, reply) {
  const refusal = toRefusal(error, request.log);
  return reply.code(refusal.status).type('application/json').serializer(JSON.stringify).send(refusal.toJSON());
}

export function validateWithZod({ schema, httpPart }) {
  return (input) => {
    const { data, error } = schema.safeParse(input ?? {});
    if (!error) return { value: data };
    // A malformed id in the path names nothing.
    return { error: httpPart === 'params' ? notFound() : invalid(fieldsOf(error.issues)) };
  };
}
