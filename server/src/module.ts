import type { Pool } from 'pg';
import type { Context } from './context';
import type { Router } from './http/router';
import type { Job } from './jobs/job';

/** What one subject adds to the server. */
export interface Module {
  registerRoutes(router: Router, context: Context): void | Promise<void>;
  jobs?: Job[];
  /** Loads data that ships with the server. Runs after every migration, so it is idempotent. */
  loadReferenceData?(pool: Pool): Promise<void>;
}
