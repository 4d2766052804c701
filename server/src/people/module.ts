import { peopleRoutes } from '@traction/core/api/people';
import type { Module } from '../module';
import { followAthlete, listFollows, unfollowAthlete } from './follows';
import { getAthleteProfile } from './person';
import { searchAthletes } from './search';
import { listSuggestions } from './suggestions';

export const peopleModule: Module = {
  registerRoutes(router, context) {
    router.add(peopleRoutes.searchAthletes, ({ caller, query }) =>
      searchAthletes(context, caller, query.q),
    );
    router.add(peopleRoutes.listSuggestions, ({ caller }) => listSuggestions(context, caller));
    router.add(peopleRoutes.getAthlete, ({ caller, params }) =>
      getAthleteProfile(context, caller, params.id),
    );
    router.add(peopleRoutes.listFollowers, ({ caller, params, query }) =>
      listFollows(context, caller, params.id, 'followers', query),
    );
    router.add(peopleRoutes.listFollowing, ({ caller, params, query }) =>
      listFollows(context, caller, params.id, 'following', query),
    );
    router.add(peopleRoutes.followAthlete, ({ caller, params }) =>
      followAthlete(context, caller, params.id),
    );
    router.add(peopleRoutes.unfollowAthlete, ({ caller, params }) =>
      unfollowAthlete(context, caller, params.id),
    );
  },
};
