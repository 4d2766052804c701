import { buildAppLink } from '../links';
import type { LocalizedText } from '../locale';
import { appendReason, INBOX_LINK, joinTexts, type NoticeContent, type PayloadOf } from './notice';

type Contribution = PayloadOf<'contribution'>;
type Enforcement = PayloadOf<'enforcement'>;

const CONTRIBUTION_TITLES: Record<
  Contribution['subject'],
  Record<Contribution['outcome'], LocalizedText>
> = {
  place: {
    approved: { en: 'Your place is on the map', fr: 'Ton spot est sur la carte' },
    rejected: { en: 'Your place was not accepted', fr: 'Ton spot a été refusé' },
  },
  photo: {
    approved: { en: 'Your photo is published', fr: 'Ta photo est publiée' },
    rejected: { en: 'Your photo was not accepted', fr: 'Ta photo a été refusée' },
  },
  report: {
    approved: { en: 'Your report was confirmed', fr: 'Ton signalement est confirmé' },
    rejected: { en: 'Your report was dismissed', fr: 'Ton signalement n’a pas été retenu' },
  },
  correction: {
    approved: { en: 'Your correction was applied', fr: 'Ta correction est appliquée' },
    rejected: { en: 'Your correction was not accepted', fr: 'Ta correction a été refusée' },
  },
};

const ENFORCEMENT_TITLES: Record<Enforcement['subject'], LocalizedText> = {
  account: { en: 'Your account was suspended', fr: 'Ton compte a été suspendu' },
  profile: { en: 'Your profile was reset', fr: 'Ton profil a été réinitialisé' },
  review: { en: 'Your review was removed', fr: 'Ton avis a été retiré' },
  photo: { en: 'Your photo was removed', fr: 'Ta photo a été retirée' },
  video: { en: 'Your video was removed', fr: 'Ta vidéo a été retirée' },
  event: { en: 'Your event was removed', fr: 'Ton événement a été retiré' },
};

const MODERATOR_DECISION: LocalizedText = {
  en: 'A moderator made this decision.',
  fr: 'Décision prise par la modération.',
};

export function describeContributionNotice(
  { subject, outcome, placeId, reason }: Contribution,
  placeName: string | null,
): NoticeContent {
  // An approved correction may have removed the place from the map.
  const opensPlace = outcome === 'approved' && subject !== 'correction';
  return {
    title: CONTRIBUTION_TITLES[subject][outcome],
    body: appendReason(joinTexts([placeName ?? MODERATOR_DECISION]), reason),
    link: opensPlace ? buildAppLink('places', placeId) : buildAppLink('submissions'),
  };
}

export function describeEnforcementNotice({ subject, reason }: Enforcement): NoticeContent {
  return {
    title: ENFORCEMENT_TITLES[subject],
    body: appendReason(MODERATOR_DECISION, reason),
    link: INBOX_LINK,
  };
}
