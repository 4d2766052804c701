import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** Logs one line per request, when it completes. Fastify's default logs two. */
export class RequestLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'Request started');
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = {
      req: request,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    };
    if (error) request.log.error({ ...fields, err: error }, 'Reply failed');
    else request.log.info(fields, 'Request completed');
  }
}
