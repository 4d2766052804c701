import { feedRoutes } from '@traction/core/api/feed';
import type { Module } from '../module';
import { listAthleteActivities, listFeed } from './feed';
import { addReaction, listReactions, removeReaction } from './reactions';

export const feedModule: Module = {
  registerRoutes(router, context) {
    router.add(feedRoutes.listFeed, ({ caller, query }) => listFeed(context, caller, query));
    router.add(feedRoutes.listAthleteActivities, ({ caller, params, query }) =>
      listAthleteActivities(context, caller, params.id, query),
    );
    router.add(feedRoutes.listReactions, ({ caller, params, query }) =>
      listReactions(context, caller, params.id, query),
    );
    router.add(feedRoutes.addReaction, ({ caller, params }) =>
      addReaction(context, caller, params),
    );
    router.add(feedRoutes.removeReaction, ({ caller, params }) =>
      removeReaction(context, caller, params),
    );
  },
};
