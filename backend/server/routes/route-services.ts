import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { StorageLimits } from '../../protocol/limits';
import type { Guards } from '../http/guards';
import type { Billing } from '../supporters/billing-account';

export interface RouteServices {
  pool: Pool;
  billing: Billing;
  guards: Guards;
  storageLimits: StorageLimits;
  logger: Logger;
}
