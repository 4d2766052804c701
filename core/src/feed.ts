import type { Activity, ReactionType } from './api/feed';
import type { Page } from './api/page';

/** Sets or clears the viewer's reaction. Applying the same change twice counts once. */
export function applyReaction(activity: Activity, type: ReactionType, isSet: boolean): Activity {
  const { myReactions, reactionCounts } = activity;
  if (myReactions.includes(type) === isSet) return activity;
  return {
    ...activity,
    myReactions: isSet ? [...myReactions, type] : myReactions.filter(other => other !== type),
    reactionCounts: {
      ...reactionCounts,
      [type]: Math.max(0, reactionCounts[type] + (isSet ? 1 : -1)),
    },
  };
}

/** The server's order: newest first, then by descending id. */
function isListedBefore(first: Activity, second: Activity): boolean {
  return first.createdAt === second.createdAt
    ? first.id > second.id
    : first.createdAt > second.createdAt;
}

/** Inserts `activity` in order, unless `pages` has it or it belongs to a page not yet loaded. */
export function insertActivity(pages: Page<Activity>[], activity: Activity): Page<Activity>[] {
  if (pages.some(page => page.items.some(({ id }) => id === activity.id))) return pages;

  const isOlder = (item: Activity) => isListedBefore(activity, item);
  const targetPage = pages.find(page => page.nextCursor === null || page.items.some(isOlder));
  return pages.map(page => {
    if (page !== targetPage) return page;
    const newerItems = page.items.filter(item => !isOlder(item));
    return { ...page, items: [...newerItems, activity, ...page.items.filter(isOlder)] };
  });
}
