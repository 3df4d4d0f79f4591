import { pino, type DestinationStream, type Logger } from 'pino';

/** Errors from pg and Stripe also carry row values, connection settings and request bodies. */
function serializeError({ name, message, stack, code }: NodeJS.ErrnoException): object {
  return { name, message, stack, code };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
