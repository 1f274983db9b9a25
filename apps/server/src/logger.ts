import { pino, type DestinationStream, type Logger } from 'pino';

// Error messages of pg, SMTP servers and HTTP clients can quote the values that they were given.
const SENSITIVE_PATTERNS = [
  /"[^"]*"/g,
  /\S+@\S+/g,
  /[\w+/=-]{22,}/g,
  /-?\d+(\.\d+)+/g, // coordinates and IPv4 addresses
  /([\da-f]{0,4}:){2,}[\da-f]{0,4}/gi, // IPv6 addresses
];

export function redactText(text: string): string {
  return SENSITIVE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, '[redacted]'),
    text.slice(0, 1000),
  );
}

function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: redactText(String(error)) };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: redactText(error.message),
    stack: error.stack
      ?.split('\n')
      .filter((line) => line.startsWith('    at '))
      .map((line) => line.trim()),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Pass errors as `err`: that field is redacted. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
