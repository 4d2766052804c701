import { buildAppLink } from '@traction/core/links';
import type { Locale } from '@traction/core/locale';
import { commonRefusals } from '@traction/core/refusal';
import type { FastifyReply } from 'fastify';
import type { Context } from '../context';
import { html, sendPage } from '../http/html';
import { findPlace } from './visibility';

const TEXTS = {
  en: {
    park: 'Workout park',
    gym: 'Gym',
    open: 'Open in Traction',
    hint: 'Its equipment, photos and reviews are in the Traction app, on iPhone and Android.',
    missing: 'Place not found',
  },
  fr: {
    park: 'Parc de street workout',
    gym: 'Salle',
    open: 'Ouvrir dans Traction',
    hint: 'Retrouve son équipement, ses photos et ses avis dans l’appli Traction, sur iPhone et Android.',
    missing: 'Spot introuvable',
  },
};

export async function sendSharePage(
  { db }: Context,
  reply: FastifyReply,
  locale: Locale,
  placeId: string,
): Promise<FastifyReply> {
  const texts = TEXTS[locale];
  const place = await findPlace(db, placeId);
  reply.header('vary', 'accept-language');
  if (place?.status !== 'approved') {
    const body = html`<p>${commonRefusals.notFound.message[locale]}</p>`;
    return sendPage(reply.code(404), { locale, title: texts.missing, body });
  }
  return sendPage(reply, {
    locale,
    title: place.name || texts[place.type],
    body: html`<p>${place.address}</p>
      <a class="button" href="${buildAppLink('places', place.id)}">${texts.open}</a>
      <p>${texts.hint}</p>`,
  });
}
