import type { FastifyInstance } from 'fastify';
import type { Context } from '../../../server/src/context';

/** Local replacements for one subject's adapters, with the `/dev/*` routes that drive them. */
export interface StandIn<SubjectAdapters> {
  adapters: SubjectAdapters;
  registerDevRoutes?(app: FastifyInstance, context: Context): void;
}
