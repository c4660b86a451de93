/** An answer that a client can act on. Anything else that is thrown is a fault of ours. */
export class Refusal extends Error {
  constructor(status, code, message, fields) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  toJSON() {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** Something that the operator can mend; the command line prints the message without a stack. */
export class OperatorError extends Error {}

/** `fields` maps each field at fault to what is wrong with it. */
export function invalid(fields) {
  const summary = Object.entries(fields).map(([field, problem]) => `${field}: ${problem}`);
  return new Refusal(400, 'invalid', summary.join(' '), fields);
}

export const unauthorized = (message = 'Sign in to continue.') => new Refusal(401, 'unauthorized', message);
export const forbidden = (message, code = 'forbidden') => new Refusal(403, code, message);
export const conflict = (code, message, fields) => new Refusal(409, code, message, fields);
export const alreadyDecided = () => conflict('already_decided', 'This has already been decided.');
export const unavailable = (message) => new Refusal(503, 'unavailable', message);

/** Takes no detail, so that what is hidden answers exactly like what does not exist. */
export const notFound = () => new Refusal(404, 'not_found', 'This is not available.');

export function found(row) {
  if (!row) throw notFound();
  return row;
}
