import { z } from 'zod';
import { defineRefusal } from '../refusal';
import { idSchema, queryNumberSchema } from './fields';
import { defineRoute } from './route';

const MEGABYTE = 1_000_000;
export const MAX_PHOTO_BYTES = 40 * MEGABYTE;
export const MAX_PHOTO_PIXELS = 110_000_000;
export const MAX_VIDEO_BYTES = 1000 * MEGABYTE;

export type MediaKind = 'photo' | 'video';

/** A photo has the two images. A video has the stream, and the two images as its poster. */
export const MEDIA_VARIANTS = ['full.jpg', 'thumbnail.jpg', 'video.mp4'] as const;
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

export const mediaRoutes = {
  uploadMedia: defineRoute({
    method: 'POST',
    path: '/media',
    summary: 'Upload a photo or a video as the multipart field `file`',
    access: 'athlete',
    maxRequestsPerMinute: 30,
    response: z.object({ id: idSchema }),
  }),
  downloadMedia: defineRoute({
    method: 'GET',
    path: '/media/:id/:variant',
    summary: 'Download public media, or private media through a signed URL',
    access: 'public',
    maxRequestsPerMinute: 6000,
    params: z.object({ id: idSchema, variant: z.enum(MEDIA_VARIANTS) }),
    query: z.object({
      expires: queryNumberSchema.int().optional(),
      signature: z.string().max(100).optional(),
    }),
  }),
};

export const mediaRefusals = {
  unsupportedType: defineRefusal(415, 'unsupported_media', {
    en: 'Choose a JPEG, PNG, WebP or HEIC photo, or an MP4 or MOV video.',
    fr: 'Choisis une photo JPEG, PNG, WebP ou HEIC, ou une vidéo MP4 ou MOV.',
  }),
  corruptFile: defineRefusal(422, 'corrupt_media', {
    en: 'This file is damaged and cannot be read. Choose another one.',
    fr: 'Ce fichier est endommagé et illisible. Choisis-en un autre.',
  }),
  photoTooLarge: defineRefusal(413, 'photo_too_large', {
    en: `A photo can be up to ${MAX_PHOTO_BYTES / MEGABYTE} MB and ${MAX_PHOTO_PIXELS / 1e6} megapixels.`,
    fr: `Une photo ne peut pas dépasser ${MAX_PHOTO_BYTES / MEGABYTE} Mo ni ${MAX_PHOTO_PIXELS / 1e6} mégapixels.`,
  }),
  videoTooLarge: defineRefusal(413, 'video_too_large', {
    en: `A video can be up to ${MAX_VIDEO_BYTES / MEGABYTE} MB.`,
    fr: `Une vidéo ne peut pas dépasser ${MAX_VIDEO_BYTES / MEGABYTE} Mo.`,
  }),
  uploadMissing: defineRefusal(409, 'upload_missing', {
    en: 'This upload has expired. Send it again.',
    fr: 'Cet envoi a expiré. Renvoie le fichier.',
  }),
};
