import pino from 'pino';

// A database error's other fields can quote a member's row.
const describeError = ({ name, code, message, stack, errors }) => ({
  name,
  code,
  message,
  stack,
  causes: errors?.map(describeError),
});

export const createLog = ({ logLevel }) => pino({ level: logLevel, serializers: { err: describeError } });
