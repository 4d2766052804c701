import type { NotificationKind, NotificationPayload } from '../api/notificationPayload';
import type { EventStart } from '../events';
import { buildAppLink } from '../links';
import type { LocalizedText } from '../locale';
import { translateReason } from '../moderationReasons';

/** The link of a notice that has no screen of its own. */
export const INBOX_LINK = buildAppLink('inbox');

export type PayloadOf<Kind extends NotificationKind> = Extract<NotificationPayload, { kind: Kind }>;

/** A payload with the current state of what it refers to. Each is null when absent or deleted. */
export interface Notice {
  payload: NotificationPayload;
  followerName: string | null;
  placeName: string | null;
  event: (EventStart & { title: string }) | null;
}

export interface NoticeContent {
  title: LocalizedText;
  body: LocalizedText;
  link: string;
}

export function appendReason(text: LocalizedText, reason: string | null): LocalizedText {
  if (!reason) return text;
  const { en, fr } = translateReason(reason);
  return { en: `${text.en}\nReason: ${en}`, fr: `${text.fr}\nMotif\u00a0: ${fr}` };
}

/** Joins the parts that exist with middle dots. A plain string is the same in both languages. */
export function joinTexts(parts: (LocalizedText | string | null)[]): LocalizedText {
  const texts = parts.flatMap(part => {
    if (!part) return [];
    return typeof part === 'string' ? { en: part, fr: part } : part;
  });
  return {
    en: texts.map(text => text.en).join(' · '),
    fr: texts.map(text => text.fr).join(' · '),
  };
}
