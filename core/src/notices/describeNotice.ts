import { buildAppLink } from '../links';
import { describeEventNotice } from './eventNotice';
import { describeContributionNotice, describeEnforcementNotice } from './moderationNotices';
import type { Notice, NoticeContent } from './notice';
import { describeRecordNotice } from './recordNotice';

function describeFollowNotice(followerId: string, followerName: string | null): NoticeContent {
  return {
    title: { en: 'New follower', fr: 'Nouvel abonné' },
    body: {
      en: `${followerName || 'An athlete'} now follows you.`,
      fr: `${followerName || 'Un athlète'} te suit.`,
    },
    link: buildAppLink('athletes', followerId),
  };
}

/** Builds the text and the link of a notice, for both its push and its inbox row. */
export function describeNotice(notice: Notice): NoticeContent {
  const { payload } = notice;
  switch (payload.kind) {
    case 'record':
      return describeRecordNotice(payload);
    case 'contribution':
      return describeContributionNotice(payload, notice.placeName);
    case 'follow':
      return describeFollowNotice(payload.followerId, notice.followerName);
    case 'event':
      return describeEventNotice(payload, notice);
    case 'enforcement':
      return describeEnforcementNotice(payload);
  }
}
