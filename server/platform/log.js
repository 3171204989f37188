import pino from 'pino';

const MOST_HELD_BYTES = 1024 * 1024;

// Drivers attach the failing row or address to an error, and those can hold secrets.
const err = ({ name, code, message, stack }) => ({ name, code, message, stack });

// Without a listener, a log file on a full disk would end the process.
const standardError = () =>
  pino.destination({ dest: 2, maxLength: MOST_HELD_BYTES }).on('error', () => {});

export const createLog = ({ logLevel }, destination = standardError()) =>
  pino({ level: logLevel, serializers: { err } }, destination);
