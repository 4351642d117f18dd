import type { DateFormatter } from '../lib/time/dateFormatter';
import type { Services } from '../services/services';
import type { Database } from '../storage/database';
import type { PendingOperations } from '../storage/pendingOperations';

/** What every store is built on. */
export interface StoreContext {
  services: Services;
  database: Database;
  pendingOperations: PendingOperations;
  formatDate: DateFormatter;
}
