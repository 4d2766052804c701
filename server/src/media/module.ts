import multipart from '@fastify/multipart';
import { mediaRoutes } from '@traction/core/api/media';
import type { FastifyRequest } from 'fastify';
import type { Module } from '../module';
import { deleteMediaFilesJob, deleteUnattachedMediaJob } from './cleanup';
import { downloadMedia } from './download';
import { uploadMedia } from './upload';

/** Phones read the reply only after sending the whole body, so the rest is read and dropped. */
async function discardRequestBody(request: FastifyRequest): Promise<void> {
  request.raw.unpipe().resume();
}

export const mediaModule: Module = {
  jobs: [deleteMediaFilesJob, deleteUnattachedMediaJob],
  async registerRoutes(router, context) {
    await router.app.register(multipart);
    router.add(
      mediaRoutes.uploadMedia,
      ({ caller, request }) => uploadMedia(context, caller, request),
      {
        onError: discardRequestBody,
      },
    );
    router.add(mediaRoutes.downloadMedia, input => downloadMedia(context, input), {
      compress: false,
    });
  },
};
