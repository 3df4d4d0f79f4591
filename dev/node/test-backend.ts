import { createCloudClient } from '../../backend/client/cloud-client';
import { STORAGE_LIMITS, type StorageLimits } from '../../backend/protocol/limits';
import { createLogger } from '../../backend/server/logger';
import { parseSettings, type Settings } from '../../backend/server/settings';
import { startServer, type ServerOptions } from '../../backend/server/start-server';
import type { CloudServices } from '../../src/cloud/cloud-services';
import { createThrowawayDatabase, type ThrowawayDatabase } from './throwaway-database';

/** All of a test's clients share one address, and are faster than any user. */
const TEST_SETTINGS: Partial<Settings> = {
  PORT: 0,
  SHUTDOWN_TIMEOUT_SECONDS: 0,
  DATABASE_POOL_SIZE: 4,
  TOKEN_REQUESTS_PER_MINUTE: 1_000_000,
  ADDRESS_REQUESTS_PER_MINUTE: 1_000_000,
  ADDRESS_PAYMENT_REQUESTS_PER_MINUTE: 1_000_000,
};

export interface TestBackendOptions {
  settings?: Partial<Settings>;
  storageLimits?: Partial<StorageLimits>;
  stripeConfig?: ServerOptions['stripeConfig'];
  /** A database that the caller drops. Without it, the backend has one of its own. */
  database?: ThrowawayDatabase;
}

export interface TestBackend {
  url: string;
  /** The real client. */
  cloud: CloudServices;
  database: ThrowawayDatabase;
  logLines: string[];
  /** Stops the server, cutting off its requests, and keeps the database. */
  stopServer: () => Promise<void>;
  /** Starts the server again at the same URL. */
  restartServer: (changedSettings?: Partial<Settings>) => Promise<void>;
  /** Stops the server and drops its own database. */
  stop: () => Promise<void>;
}

/** Starts the real server in this process, on a free loopback port. */
export async function startTestBackend(options: TestBackendOptions = {}): Promise<TestBackend> {
  const database = options.database ?? (await createThrowawayDatabase());
  const logLines: string[] = [];
  const serverOptions: ServerOptions = {
    settings: {
      ...parseSettings({ DATABASE_URL: database.url }),
      ...TEST_SETTINGS,
      ...options.settings,
    },
    logger: createLogger('info', { write: (line) => void logLines.push(line) }),
    storageLimits: { ...STORAGE_LIMITS, ...options.storageLimits },
    stripeConfig: options.stripeConfig,
  };
  let server = await startServer(serverOptions);
  const { url } = server;

  return {
    url,
    cloud: createCloudClient(url),
    database,
    logLines,
    stopServer: () => server.stop(),
    restartServer: async (changedSettings) => {
      await server.stop();
      const settings = {
        ...serverOptions.settings,
        ...changedSettings,
        PORT: Number(new URL(url).port),
      };
      server = await startServer({ ...serverOptions, settings });
    },
    stop: async () => {
      await server.stop();
      if (!options.database) await database.drop();
    },
  };
}
