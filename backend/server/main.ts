import { join } from 'node:path';

import { createLogger } from './logger';
import { parseSettings } from './settings';
import { startServer } from './start-server';

function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function runServer(): Promise<void> {
  // The build puts the browser app beside the bundle.
  const settings = parseSettings({ WEB_DIRECTORY: join(__dirname, 'web'), ...process.env });
  const logger = createLogger(settings.LOG_LEVEL);
  const stopSignal = waitForStopSignal();
  const server = await startServer({ settings, logger });

  logger.info({ signal: await stopSignal }, 'Server stopping');
  await server.stop();
  logger.info('Server stopped');
}

runServer().catch(({ message, code }: NodeJS.ErrnoException) => {
  // A connection that fails on several addresses has a code but no message.
  createLogger('error').fatal(`Server failed: ${message || code}`);
  process.exitCode = 1;
});
